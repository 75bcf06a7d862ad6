import { UNKNOWN_TAG, WRISTBANDS } from '../demo/wristbands.js';
import { conditions } from '../stand-ins/conditions.js';
import { ConditionChoices } from './condition-choices.jsx';
import { PanelSection } from './panel-section.jsx';
import { useConditions } from './use-conditions.js';
import './nfc-section.css';

const CHOICES = [
  ['ready', 'On'],
  ['off', 'Off'],
  ['absent', 'Absent'],
  ['timeout', 'Times out'],
];

const present = (uid) => conditions.set({ tag: { uid, touch: crypto.randomUUID() } });

export function NfcSection() {
  const { scanning } = useConditions();

  return (
    <PanelSection icon="nfc-variant" title={scanning ? 'NFC: present a tag' : 'NFC: start a scan to present a tag'}>
      <div className="nfc">
        <ConditionChoices choices={CHOICES} name="nfc" />
        <fieldset className="choices" disabled={!scanning}>
          {Object.entries(WRISTBANDS).map(([bib, uid]) => (
            <button key={bib} title={uid} onClick={() => present(uid)}>
              Bib {bib}
            </button>
          ))}
          <button title={UNKNOWN_TAG} onClick={() => present(UNKNOWN_TAG)}>
            Unknown
          </button>
          <form action={(form) => present(form.get('uid'))}>
            <input
              required
              aria-label="Tag UID"
              name="uid"
              pattern="([0-9A-Fa-f]{2}[ :]?){4,16}"
              placeholder="UID, in hex"
            />
            <button>Present</button>
          </form>
        </fieldset>
      </div>
    </PanelSection>
  );
}
