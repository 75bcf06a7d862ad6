import { EmptyState } from './empty-state.jsx';
import { OptionList } from './option-sheet.jsx';
import { ServerAnswer } from './server-answer.jsx';
import { Sheet } from './sheet.jsx';

/** An `OptionSheet` over a query's `optionsOf(data)`. `onPick` gets the whole option; `empty` words a lack of any. */
export function ServerOptionSheet({ empty, onClose, onPick, optionsOf, query, searchPlaceholder, value, ...sheet }) {
  function list(data) {
    const options = optionsOf(data);

    if (options.length === 0) return <EmptyState {...empty} />;

    function pick(picked) {
      onClose();
      onPick(options.find((option) => option.value === picked));
    }

    return <OptionList options={options} searchPlaceholder={searchPlaceholder} value={value} onPick={pick} />;
  }

  return (
    <Sheet scroll={false} onClose={onClose} {...sheet}>
      <ServerAnswer query={query}>{list}</ServerAnswer>
    </Sheet>
  );
}
