import { createRoot } from 'react-dom/client';

import { Panel } from './panel/panel.jsx';

const wide = matchMedia('(width >= 800px)');

createRoot(document.getElementById('desk')).render(<Panel />);

if (wide.matches) {
  // In a frame the app's window, and with it every dialog, has the size of a phone.
  const frame = Object.assign(document.createElement('iframe'), { src: 'phone.html', title: 'Staffetta' });

  document.getElementById('phone').append(frame);
} else {
  wide.addEventListener('change', () => location.reload());
  import('./phone.js').then(({ startPhone }) => startPhone());
}
