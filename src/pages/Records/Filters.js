import { memo, useLayoutEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, ChipFace } from '../../components/buttons/Chip';
import { PickerField } from '../../components/Select/PickerField';
import { setFilter } from '../../stores/recordList';
import { useRecords } from '../../stores/records';
import { space } from '../../utils/look/theme';
import { ALL_DATES, TODAY, YESTERDAY, monthStart, monthsOf } from '../../utils/records/periods';
import { shorten } from '../../utils/words/shorten';
import { strings } from '../../utils/words/strings';

const words = strings.records;

/** A longer name is shortened, as the chips stay one line high, and a chosen one ends in a cross. */
const CHIP_LETTERS = { offered: 32, chosen: 20 };

const NAMED_PERIODS = {
  [ALL_DATES]: words.allDates,
  [TODAY]: words.today,
  [YESTERDAY]: words.yesterday,
};

const optionFor = (value) => ({
  value,
  label: NAMED_PERIODS[value] ?? monthStart(value).format('MMMM YYYY'),
});

const PeriodPicker = memo(function PeriodPicker({ period }) {
  const entries = useRecords((state) => state.entries);
  const offered = useMemo(
    () => [...Object.keys(NAMED_PERIODS), ...monthsOf(entries)].map(optionFor),
    [entries],
  );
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

const ProjectChip = memo(function ProjectChip({ projectKey: key, name, chosen }) {
  const label = shorten(name, chosen ? CHIP_LETTERS.chosen : CHIP_LETTERS.offered);
  return (
    <Chip
      testID="records-project"
      label={label}
      spokenLabel={chosen ? words.onlyProject(label) : undefined}
      chosen={chosen}
      endIcon={chosen ? 'close' : undefined}
      onPress={() => setFilter({ project: chosen ? null : { key, name } })}
    />
  );
});

/** The period, and the projects on offer in one line, so that the rows do not jump with each key. */
export function Filters({ listing: { filter, projects } }) {
  const strip = useRef(null);
  const offset = useRef(0);

  // Back to the start, where the likeliest project is. A browser lays the page out for any scroll.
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
      contentContainerStyle={styles.chips}
    >
      <PeriodPicker period={filter.period} />
      {(filter.project ? [filter.project] : projects).map(({ key, name }) => (
        <ProjectChip key={key} projectKey={key} name={name} chosen={filter.project !== null} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  chips: { alignItems: 'center', gap: space.s, paddingHorizontal: space.m },
});
