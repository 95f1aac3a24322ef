import { useState, type ReactElement } from 'react';

import { BottomSheet } from '../../src/components/BottomSheet';
import { LinkButton } from '../../src/components/LinkButton';
import { Notice } from '../../src/components/Notice';
import type { DevActions } from '../actions';
import { MenuSectionView } from './MenuSectionView';
import { createMenuSections, type MenuItem } from './sections';

interface MenuSheetProps {
  actions: DevActions;
  onClose: () => void;
  onHide: () => void;
}

export function MenuSheet({ actions, onClose, onHide }: MenuSheetProps): ReactElement {
  const [status, setStatus] = useState(actions.getFakeStatus);
  const [result, setResult] = useState<{ text: string; tone: 'gain' | 'error' } | null>(null);

  async function runItem({ label, runAction }: MenuItem): Promise<void> {
    try {
      await runAction();
      setResult({ text: `Done: ${label}`, tone: 'gain' });
    } catch (error) {
      setResult({ text: String(error), tone: 'error' });
    }
    setStatus(actions.getFakeStatus());
  }

  return (
    <BottomSheet
      isVisible
      title="Developer menu"
      onClose={onClose}
      footer={result && <Notice {...result} />}
    >
      {createMenuSections(actions, status).map((section) => (
        <MenuSectionView key={section.title} section={section} onPressItem={runItem} />
      ))}
      <LinkButton label="Hide this menu until the next reload" isSmall onPress={onHide} />
    </BottomSheet>
  );
}
