import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { ActionBar } from '../buttons/ActionBar';
import { Button } from '../buttons/Button';
import { Tappable } from '../buttons/Tappable';
import { controlStyles } from '../fields/controlStyles';
import { Sheet, SheetTitle } from '../sheets/Sheet';
import { chosenLabel, pickerItems } from './pickerItems';

/**
 * On iOS the picker is a tall wheel, so a field opens it in a sheet. The choice is reported only
 * once the sheet has gone: passing over a unit must not clear the amounts, and iOS cannot open a
 * dialog while a sheet is closing.
 */
export function PickerField({ label, options, value, onChange, testID, face, style }) {
  const [sheet, setSheet] = useState('closed');
  const [picked, setPicked] = useState(value);
  const text = chosenLabel(options, value);

  function show() {
    setPicked(value);
    setSheet('open');
  }

  const close = () => setSheet('closed');

  function report() {
    close();
    if (sheet === 'done' && picked !== value) onChange(picked);
  }

  return (
    <>
      <Tappable
        testID={testID}
        aria-label={label}
        aria-valuetext={text}
        onPress={show}
        pressedStyle={null}
        style={[controlStyles.picker, style]}
      >
        {({ pressed }) => face({ text, highlighted: pressed })}
      </Tappable>
      <Sheet visible={sheet === 'open'} title={label} onClose={close} onGone={report}>
        <SheetTitle>{label}</SheetTitle>
        <Picker
          testID={`${testID}-wheel`}
          accessibilityLabel={label}
          selectedValue={picked}
          onValueChange={(next) => setPicked(next)}
          numberOfLines={2}
          style={styles.wheel}
          itemStyle={[styles.wheel, styles.item]}
        >
          {pickerItems(options)}
        </Picker>
        <ActionBar>
          <Button label={strings.actions.cancel} onPress={close} />
          <Button label={strings.actions.done} variant="primary" onPress={() => setSheet('done')} />
        </ActionBar>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // At its own height it would push Done off a phone on its side.
  wheel: { flexShrink: 1 },
  item: { color: colors.ink },
});
