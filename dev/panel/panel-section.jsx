import { PanelIcon } from './panel-icon.jsx';

export function PanelSection({ icon, title, children }) {
  return (
    <section>
      <h2>
        <PanelIcon name={icon} />
        {title}
      </h2>
      {children}
    </section>
  );
}
