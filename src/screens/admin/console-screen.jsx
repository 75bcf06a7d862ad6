import { dotted } from '@staffetta/domain/records/describe';
import { useSelector } from 'react-redux';

import { Badge } from '#src/components/badge.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Screen } from '#src/components/screen.jsx';
import { Section } from '#src/components/section.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { LatestActivity } from '#src/screens/logs/latest-activity.jsx';
import { useSettingsAction } from '#src/screens/settings/use-settings-action.js';
import { selectUser } from '#src/store/account-slice.js';

import { AccountTiles } from './account-tiles.jsx';

const LOGS = {
  auditTrail: 'text-box-search-outline',
  accessLog: 'lock-open-alert-outline',
  verifyLogs: 'shield-check-outline',
};

export function ConsoleScreen({ navigation }) {
  const { t } = useWords();
  const settingsAction = useSettingsAction();
  const { fullName, role } = useSelector(selectUser);

  const isAdmin = role === 'admin';

  return (
    <Screen
      actions={[settingsAction]}
      gap={4}
      subtitle={dotted([t(`vocabulary.role.${role}`), fullName])}
      title={t('admin.title')}
    >
      {isAdmin ? <AccountTiles /> : null}
      <Section
        title={t('logs.title')}
        trailing={isAdmin ? null : <Badge icon="eye-outline" label={t('admin.readOnly')} tone="neutral" />}
      >
        <ListGroup>
          {Object.entries(LOGS).map(([log, icon]) => (
            <ListRow
              key={log}
              icon={icon}
              subtitle={t(`logs.${log}.hint`)}
              title={t(`logs.${log}.title`)}
              onPress={() => navigation.navigate(ROUTES[log])}
            />
          ))}
        </ListGroup>
      </Section>
      <LatestActivity />
    </Screen>
  );
}
