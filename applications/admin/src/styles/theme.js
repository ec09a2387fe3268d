import '@fontsource/poppins/400.css';
import '@fontsource/poppins/600.css';
import 'bootstrap/dist/css/bootstrap.min.css';
import './bootstrap-theme.css';
import './layout.css';
import { palette } from '@pharmacy-club/shared/palette';

// The member app's colours, as `var(--skyDeep)` and so on.
for (const [name, colour] of Object.entries(palette)) {
  document.documentElement.style.setProperty(`--${name}`, colour);
}
