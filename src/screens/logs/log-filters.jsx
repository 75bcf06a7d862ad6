import { useState } from 'react';

import { Chip } from '#src/components/chip.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Grid } from '#src/components/layout/grid.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { ServerOptionSheet } from '#src/components/server-option-sheet.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useLogNamesQuery } from '#src/store/api/logs-api.js';

import { DatesSheet } from './dates-sheet.jsx';

const ICONS = {
  person: 'account-search-outline',
  action: 'gesture-tap',
  subject: 'file-search-outline',
  bib: 'run',
  dates: 'calendar-search-outline',
};

const NamesSheet = (props) => <ServerOptionSheet query={useLogNamesQuery()} {...props} />;

export function LogFilters({ choices, empty, onChange, search }) {
  const words = useWords();
  const [open, setOpen] = useState(null);

  const { t } = words;
  const names = [...Object.keys(choices), 'dates'];
  const inUse = names.filter((name) => search[name]);
  const sheet = {
    value: search[open]?.value,
    onClose: () => setOpen(null),
    onPick: (filter) => onChange({ ...search, [open]: filter }),
  };

  return (
    <>
      <Grid aria-label={t('common.search')} columns={names.length} fixed={names.length <= 3} role="group">
        {names.map((name) => (
          <Chip
            key={name}
            above={<Icon name={ICONS[name]} size={20} tone="primary" />}
            label={t(`logs.filters.${name}`)}
            role="button"
            selected={!!search[name]}
            onPress={() => setOpen(name)}
          />
        ))}
      </Grid>
      {inUse.length > 0 ? (
        <ListGroup>
          {inUse.map((name) => (
            <ListRow
              key={name}
              dense
              accessory={
                <IconButton
                  icon="close"
                  label={t('logs.removeFilter', { filter: search[name].label })}
                  onPress={() => onChange({ ...search, [name]: null })}
                />
              }
              leading={<Icon name={ICONS[name]} size={20} tone="primary" />}
              title={search[name].label}
            />
          ))}
        </ListGroup>
      ) : null}
      {open === 'dates' ? <DatesSheet {...sheet} /> : null}
      {choices[open] ? (
        <NamesSheet
          empty={empty}
          optionsOf={(known) => choices[open](words, known)}
          title={t(`logs.filters.${open}`)}
          {...sheet}
        />
      ) : null}
    </>
  );
}
