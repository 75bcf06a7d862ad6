import { PASSWORD, PEOPLE } from '../demo/people.js';
import { STATIONS } from '../demo/places.js';
import { goTo } from './gps-section.jsx';
import { PanelSection } from './panel-section.jsx';
import { useConditions } from './use-conditions.js';

const approved = Object.values(PEOPLE).filter(({ role }) => role);

function signInAs({ email, station }) {
  if (station) goTo(STATIONS[station]);
  location.replace(`?as=${email}`);
}

const postOf = ({ role, station }) => (role === 'operator' ? STATIONS[station].name : role);

export function SignInSection() {
  const { airplane } = useConditions();

  return (
    <PanelSection icon="account-switch-outline" title={airplane ? 'Signing in needs the network' : 'Sign in as'}>
      <div className="choices">
        {approved.map((person) => (
          <button
            key={person.email}
            className="person"
            disabled={airplane}
            title={person.email}
            onClick={() => signInAs(person)}
          >
            <span>{person.fullName}</span>
            <small>{postOf(person)}</small>
          </button>
        ))}
      </div>
      <p>
        Every password is <code>{PASSWORD}</code>. Still awaiting approval: <code>{PEOPLE.chiara.email}</code>
      </p>
    </PanelSection>
  );
}
