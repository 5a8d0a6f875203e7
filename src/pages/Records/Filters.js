import { memo, useLayoutEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, ChipFace } from '../../components/buttons/Chip';
import { PickerField } from '../../components/Select/PickerField';
import { setFilter } from '../../stores/recordList';
import { useRecords } from '../../stores/records';
import { space } from '../../utils/look/theme';
import { ALL_DATES, NAMED_PERIODS, monthsOf, periodName } from '../../utils/records/periods';
import { strings } from '../../utils/words/strings';

const words = strings.records;

const optionFor = (value) => ({ value, label: periodName(value) });

const PeriodPicker = memo(function PeriodPicker({ period }) {
  const entries = useRecords((state) => state.entries);
  const offered = useMemo(() => [...NAMED_PERIODS, ...monthsOf(entries)].map(optionFor), [entries]);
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

/** Choosing a project clears the search, so that all of it is listed and totalled. */
const ProjectChip = memo(function ProjectChip({ projectKey: key, name, label, chosen }) {
  return (
    <Chip
      testID="records-project"
      label={label}
      spokenLabel={chosen ? words.onlyProject(label) : undefined}
      chosen={chosen}
      endIcon={chosen ? 'close' : undefined}
      onPress={() => setFilter(chosen ? { project: null } : { project: { key, name }, query: '' })}
    />
  );
});

/** The period, and the projects on offer in one line, so that the rows do not jump with each key. */
export function Filters({ listing: { filter, projects } }) {
  const strip = useRef(null);
  const offset = useRef(0);

  // The likeliest project is at the start. A strip that is already there is left alone, as any
  // scroll makes a browser lay the page out again.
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
      {projects.map(({ key, name, label }) => (
        <ProjectChip
          key={key}
          projectKey={key}
          name={name}
          label={label}
          chosen={filter.project !== null}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  chips: { alignItems: 'center', gap: space.s, paddingHorizontal: space.m },
});
