import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { decimalMark } from '../../api/locale';
import { MixCard } from '../../components/MixCard/MixCard';
import { RequiredTotal } from '../../components/MixCard/RequiredTotal';
import { SplitLine } from '../../components/text/SplitLine';
import { selectOutcome, useCalculator } from '../../stores/calculator';
import { space } from '../../utils/look/theme';
import { byAmount } from '../../utils/mix/mix';
import { describeExtras, describeRatio, joinPhrases } from '../../utils/words/describe';
import { strings } from '../../utils/words/strings';

/** Holds the side column's place, so that the amounts do not jump when a result appears. */
const NO_SIDE = { texts: byAmount(() => '') };

const Caption = memo(function Caption({ text, byArea, required, unit, obstacle, heading }) {
  return (
    <SplitLine
      variant="small"
      start={
        <>
          {text}
          {byArea && <RequiredTotal figure={required} unit={unit} mark={decimalMark} />}
        </>
      }
      end={obstacle ?? heading}
      endProps={{ testID: 'result-status', ...(obstacle && { variant: 'label', tone: 'action' }) }}
      style={styles.caption}
    />
  );
});

export const ResultCard = memo(function ResultCard({ pageWidth, density }) {
  const { input, figures, side = NO_SIDE, obstacle } = useCalculator(selectOutcome);
  const byArea = input.mode === 'area';
  const allCoats = input.coats > 1 ? strings.card.allCoats(input.coats) : '';

  const renderCaption = (sidePlace) => (
    <Caption
      text={joinPhrases(
        describeRatio(input, decimalMark),
        byArea ? `${strings.card.required} ` : describeExtras(input, decimalMark),
      )}
      byArea={byArea}
      required={byArea && figures?.grandTotal}
      unit={input.unit}
      obstacle={obstacle}
      heading={sidePlace === 'beside' ? side.heading : allCoats}
    />
  );

  return (
    <MixCard
      input={input}
      figures={figures}
      side={side}
      mark={decimalMark}
      pageWidth={pageWidth}
      density={density}
      renderCaption={renderCaption}
    />
  );
});

const styles = StyleSheet.create({
  caption: { paddingHorizontal: space.m, paddingTop: 6 },
});
