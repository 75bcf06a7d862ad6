import { Children, Fragment } from 'react';

import { Card } from './card.jsx';
import { Divider } from './divider.jsx';

/** Puts a hairline between its children. */
export function Divided({ children, inset }) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 ? <Divider inset={inset} /> : null}
      {child}
    </Fragment>
  ));
}

export function ListGroup({ children, ...props }) {
  return (
    <Card gap={0} padding={0} {...props}>
      <Divided inset>{children}</Divided>
    </Card>
  );
}
