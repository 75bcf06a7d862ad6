import { OptionList } from '#src/components/option-sheet.jsx';
import { ServerAnswer } from '#src/components/server-answer.jsx';
import { Sheet } from '#src/components/sheet.jsx';

/** An `OptionSheet` over `optionsOf(data)` of a server query. `onPick` gets the whole option. */
export function ServerOptionSheet({ onClose, onPick, optionsOf, query, searchPlaceholder, value, ...sheet }) {
  function list(data) {
    const options = optionsOf(data);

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
