import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';

export function SteepIncreaseNotice(): ReactElement {
  return (
    <Notice
      tone="warning"
      text="That adds more than half of what you run now. Build up gradually to lower the risk of injury."
    />
  );
}
