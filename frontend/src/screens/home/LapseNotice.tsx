import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectLapseNoticeId } from '../../store/billing/selectors';
import { dismissNotice } from '../../store/forecast/thunks';

export function LapseNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const noticeId = useAppSelector(selectLapseNoticeId);
  if (!noticeId) return null;
  return (
    <Notice
      icon="pause-circle"
      title="Pro has ended"
      text="Automatic imports have stopped. Your runs and forecast are still here."
      actions={[{ label: 'See plans', onPress: () => navigation.navigate('Paywall') }]}
      onDismiss={() => dispatch(dismissNotice(noticeId))}
    />
  );
}
