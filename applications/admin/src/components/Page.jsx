import { faArrowLeft } from '@fortawesome/free-solid-svg-icons';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Card } from 'react-bootstrap';
import { Link, useLocation } from 'react-router';
import { useClub } from '../hooks/useClub.js';

/** `parent` is the list that the page belongs to. It opens again as it was left. */
export function Page({ title, about, parent, actions, children }) {
  const club = useClub();
  const { state } = useLocation();
  return (
    <>
      {/* A record's name may be a member's, which must stay out of the browser's history. */}
      <title>{`${parent?.title ?? title} · ${club.name}`}</title>
      {parent && (
        <Link
          to={`/${parent.path}`}
          state={{ list: state?.parentList }}
          className="d-inline-block text-decoration-none mb-1 py-1"
        >
          <FontAwesomeIcon icon={faArrowLeft} className="me-2" />
          {parent.title}
        </Link>
      )}
      <div className="d-flex align-items-start mb-4 flex-wrap gap-2">
        <div className="me-auto">
          <h1 className="h3 fw-semibold text-break mb-1">{title}</h1>
          {about && <p className="text-body-secondary mb-0">{about}</p>}
        </div>
        {actions}
      </div>
      {children}
    </>
  );
}

export const Heading = ({ children }) => <h2 className="h5 fw-semibold mb-3">{children}</h2>;

export function Panel({ title, className = '', children }) {
  return (
    <Card body className={`mb-4 ${className}`}>
      {title && <Heading>{title}</Heading>}
      {children}
    </Card>
  );
}
