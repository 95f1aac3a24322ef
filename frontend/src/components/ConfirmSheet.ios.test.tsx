import { act, render, screen } from '@testing-library/react-native';

import { MODAL_FADE_DURATION_MS } from '../../test/ModalMock';
import { pressButton } from '../../test/screenHelpers';
import { ConfirmSheet } from './ConfirmSheet';

jest.useFakeTimers();

const sheetProps = {
  title: 'Delete this run?',
  message: 'It will be removed.',
  confirmLabel: 'Delete',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

const finishDismissal = () => act(() => jest.advanceTimersByTime(MODAL_FADE_DURATION_MS));

it('calls onConfirm only after the sheet has been dismissed', () => {
  render(<ConfirmSheet isVisible {...sheetProps} />);

  pressButton('Delete');
  expect(screen.queryByText(sheetProps.title)).toBeNull();
  expect(sheetProps.onConfirm).not.toHaveBeenCalled();

  finishDismissal();
  expect(sheetProps.onConfirm).toHaveBeenCalledTimes(1);
});

it('does not call onConfirm when the sheet is dismissed without a confirmation', () => {
  render(<ConfirmSheet isVisible {...sheetProps} />);

  screen.rerender(<ConfirmSheet isVisible={false} {...sheetProps} />);
  finishDismissal();

  expect(sheetProps.onConfirm).not.toHaveBeenCalled();
});
