import './base.css';

// The panel loads this page again in an iframe, so that the app measures a phone-sized window.
if (window.matchMedia('(max-width: 720px)').matches) {
  import('./device/main.jsx');
} else {
  import('./panel/main.jsx');
}
