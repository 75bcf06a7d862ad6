import icon from '../icon.svg';
import { wipePhone } from '../stand-ins/phone-disk.js';
import { phoneNumber } from '../stand-ins/phone-number.js';
import { GpsSection } from './gps-section.jsx';
import { MapSection } from './map-section.jsx';
import { NetworkSection } from './network-section.jsx';
import { NfcSection } from './nfc-section.jsx';
import { PagerSection } from './pager-section.jsx';
import { PanelIcon } from './panel-icon.jsx';
import { PushSection } from './push-section.jsx';
import { SignInSection } from './sign-in-section.jsx';
import './panel.css';

function reinstall() {
  if (!confirm('Wipe this phone? Whatever it has not sent is lost.')) return;

  wipePhone();
  location.reload();
}

export function Panel() {
  return (
    <>
      <button aria-label="Preview panel" className="panel-handle" popoverTarget="panel">
        <PanelIcon name="chevron-left" />
      </button>
      <aside className="panel" id="panel" popover="auto">
        <header>
          <img alt="" height={36} src={icon} width={36} />
          <div>
            <h1>Phone {phoneNumber}</h1>
            <p>Another tab is another phone</p>
          </div>
          <button onClick={reinstall}>Wipe</button>
        </header>
        <SignInSection />
        <NetworkSection />
        <GpsSection />
        <NfcSection />
        <MapSection />
        <PagerSection />
        <PushSection />
      </aside>
    </>
  );
}
