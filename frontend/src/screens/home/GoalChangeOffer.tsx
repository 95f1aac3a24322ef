import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { LinkButton } from '../../components/LinkButton';
import { RACE_DISTANCES } from '../../domain/distances';
import type { DistanceKey } from '../../domain/records';
import { useAppDispatch } from '../../hooks/storeHooks';
import { setGoalDistance } from '../../store/settings/thunks';
import { spacing } from '../../theme';

interface GoalChangeOfferProps {
  goalDistance: DistanceKey;
  viewedDistance: DistanceKey;
}

export function GoalChangeOffer({
  goalDistance,
  viewedDistance,
}: GoalChangeOfferProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <View style={styles.row}>
      <AppText variant="secondary">{`Your goal: ${RACE_DISTANCES[goalDistance].shortTitle}`}</AppText>
      <LinkButton
        isSmall
        label="Make this my goal"
        onPress={() => dispatch(setGoalDistance(viewedDistance))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
