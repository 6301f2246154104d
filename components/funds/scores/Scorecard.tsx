import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import type { ScoreParts } from '@/core/funds/scores/measures';
import { SCORE_PARTS } from '@/core/funds/scores/scores';
import { Meter } from '@/components/charts/Meter';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/common/useTranslation';
import { ScoreRing } from './ScoreRing';

interface ScorecardProps {
  of: 'fundScore' | 'managerScore';
  score: number | null;
  parts: ScoreParts | null;
  /** What it was scored on, or why it is not rated. */
  basis: string;
  children?: ReactNode;
}

export function Scorecard({ of, score, parts, basis, children }: ScorecardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('score.title')} />
      <Card style={styles.card}>
        <View style={styles.top}>
          <ScoreRing score={score} />
          <View style={styles.words}>
            <Text kind="row">{score === null ? t('score.notRated') : t('score.outOf', { score })}</Text>
            <Text kind="note" tone="supporting">
              {basis}
            </Text>
          </View>
        </View>
        {children}
        {parts && SCORE_PARTS.map((part) => <Meter key={part} label={t(`score.part.${part}`)} value={parts[part]} />)}
        <MethodsButton topics={[of, 'scoreParts', 'skill']} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  words: { flex: 1, gap: space.hair },
});
