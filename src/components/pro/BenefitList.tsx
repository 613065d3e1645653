import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../config/theme';
import { strings } from '../../i18n';
import { PRO_FEATURES } from '../../types/pro';
import type { ProFeature } from '../../types/pro';
import { Card } from '../Card';
import { Icon } from '../Icon';
import type { IconName } from '../Icon';
import { UiText } from '../UiText';

const ICONS: Record<ProFeature, IconName> = {
  moreProjects: 'infinite-outline',
  fullSize: 'expand-outline',
  noWatermark: 'sparkles-outline',
  pdf: 'print-outline',
  tracePhoto: 'image-outline',
  transparentBg: 'layers-outline',
  stickerExport: 'happy-outline',
};

interface BenefitListProps {
  /** The one that the user came for. */
  wanted?: ProFeature;
}

export function BenefitList({ wanted }: BenefitListProps): ReactElement {
  return (
    <Card role="list" style={styles.list}>
      {PRO_FEATURES.map((feature) => (
        <View
          key={feature}
          role="listitem"
          style={[styles.row, feature === wanted && styles.wanted]}
        >
          <Icon name={ICONS[feature]} color="primary" />
          <UiText variant={feature === wanted ? 'strong' : 'text'} style={styles.label}>
            {strings.pro.benefits[feature]}
          </UiText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, padding: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radii.button,
  },
  wanted: { backgroundColor: colors.primarySoft },
  label: { flex: 1 },
});
