import { memo, useLayoutEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, ChipFace } from '../../components/buttons/Chip';
import { useContentWidth } from '../../components/screen/useContentWidth';
import { PickerField } from '../../components/Select/PickerField';
import { setFilter } from '../../stores/recordList';
import { useRecords } from '../../stores/records';
import { CONTENT_WIDTH, space } from '../../utils/look/theme';
import { ALL_DATES, TODAY, monthStart, monthsOf } from '../../utils/records/periods';
import { strings } from '../../utils/words/strings';

const words = strings.records;

const NAMED_PERIODS = { [ALL_DATES]: words.allDates, [TODAY]: words.today };

const optionFor = (value) => ({
  value,
  label: NAMED_PERIODS[value] ?? monthStart(value).format('MMMM YYYY'),
});

const PeriodPicker = memo(function PeriodPicker({ period }) {
  const entries = useRecords((state) => state.entries);
  const offered = useMemo(() => [ALL_DATES, TODAY, ...monthsOf(entries)].map(optionFor), [entries]);
  // The chosen month stays on offer when its last record has gone.
  const isOffered = offered.some(({ value }) => value === period);
  const options = isOffered ? offered : [...offered, optionFor(period)];
  return (
    <PickerField
      testID="records-period"
      label={words.period}
      face={(look) => <ChipFace {...look} chosen={period !== ALL_DATES} />}
      options={options}
      value={period}
      onChange={(picked) => setFilter({ period: picked })}
    />
  );
});

const ProjectChip = memo(function ProjectChip({ projectKey: key, name, chosen, maxWidth }) {
  return (
    <Chip
      testID="records-project"
      label={name}
      spokenLabel={chosen ? words.onlyProject(name) : undefined}
      chosen={chosen}
      endIcon={chosen ? 'close' : undefined}
      style={{ maxWidth }}
      onPress={() => setFilter({ project: chosen ? null : { key, name } })}
    />
  );
});

/**
 * The period, and the projects on offer in one line, so that the rows do not jump with each key. A
 * chosen project wraps instead, to keep its cross in view.
 */
export function Filters({ listing: { filter, projects } }) {
  const width = Math.min(CONTENT_WIDTH, useContentWidth());
  const strip = useRef(null);
  const offset = useRef(0);

  // The likeliest project is the first.
  useLayoutEffect(() => {
    if (offset.current > 0) strip.current.scrollTo({ x: 0, animated: false });
  }, [filter]);

  return (
    <ScrollView
      ref={strip}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.x;
      }}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.chips, filter.project && [styles.wrapped, { width }]]}
    >
      <PeriodPicker period={filter.period} />
      {(filter.project ? [filter.project] : projects).map(({ key, name }) => (
        <ProjectChip
          key={key}
          projectKey={key}
          name={name}
          chosen={filter.project !== null}
          maxWidth={width - 2 * space.m}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.m, marginBottom: space.m },
  chips: { alignItems: 'center', gap: space.s, paddingHorizontal: space.m },
  wrapped: { flexWrap: 'wrap' },
});
