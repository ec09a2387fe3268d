:root {
  --top-bar-height: 3.875rem;
  scroll-padding-top: 7rem;
}

.top-bar {
  background: linear-gradient(90deg, var(--sky), var(--skyLight) 55%, var(--skyTint));
  color: var(--skyInk);
  height: var(--top-bar-height);
}

.top-bar a {
  color: inherit;
}

.side-menu {
  --bs-offcanvas-width: 15.5rem;
}

@media (min-width: 992px) {
  .side-rail {
    background: var(--white);
    border-right: 1px solid var(--line);
    flex: 0 0 15.5rem;
    height: calc(100vh - var(--top-bar-height));
    overflow-y: auto;
    position: sticky;
    top: var(--top-bar-height);
  }
}

.side-link {
  display: block;
  padding: 0.65rem 1.25rem;
  text-decoration: none;
}

.side-link:hover {
  background: var(--card);
}

.side-link.active {
  background: var(--sky);
  color: var(--skyInk);
  font-weight: 600;
}

.side-link:focus-visible {
  outline-offset: -2px;
}

.page {
  max-width: 84rem;
  min-width: 0;
}

.page h1 {
  color: var(--skyDeep);
}

.form-width {
  max-width: 56rem;
}

.sign-in {
  background: linear-gradient(135deg, var(--sky), var(--skyLight));
}

.sign-in .card {
  width: min(26rem, 100%);
}

.figure-card {
  flex: 1 1 11rem;
  background: linear-gradient(135deg, var(--skyLight), var(--skyTint));
  color: var(--skyInk);
}

.pill {
  border-radius: 1rem;
  display: inline-block;
  font-size: 0.8125rem;
  font-weight: 600;
  padding: 0.15rem 0.65rem;
  white-space: nowrap;
}

.thumbnail {
  height: 7rem;
  max-width: 100%;
  object-fit: contain;
}

.announcement {
  background: var(--skyInk);
  color: var(--white);
  font-size: inherit;
}

.figure-card.quiet {
  background: var(--white);
  border: 1px solid var(--line);
}

.chart {
  position: relative;
  height: 15rem;
}

.wide-cell {
  min-width: 16rem;
}
