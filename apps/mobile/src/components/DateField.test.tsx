import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { pressButton } from '@test/renderApp';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateField } from './DateField';

/** Opens the platform's calendar and selects `date`. Returns the date that it opened on. */
async function pickDate(date: Date) {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  await pressButton(/^Date, /);
  if (Platform.OS === 'android') {
    const [{ value, onValueChange }] = openDialog.mock.lastCall!;
    onValueChange?.(event, date);
    return value;
  }
  const calendar = screen.getByTestId('inline-calendar');
  await fireEvent(calendar, 'change', event);
  return new Date(calendar.props.date);
}

async function renderField() {
  const onChange = jest.fn();
  await render(<DateField label="Date" value="2020-01-01" onChange={onChange} />);
  return onChange;
}

describe('DateField', () => {
  it('opens the calendar on its day in local time', async () => {
    await renderField();

    expect(await pickDate(new Date())).toEqual(new Date(2020, 0, 1));
  });

  it.each([0, 23])('reports the local day of a selection at hour %i', async (hour) => {
    const onChange = await renderField();

    await pickDate(new Date(2020, 5, 15, hour, 30));

    expect(onChange).toHaveBeenLastCalledWith('2020-06-15');
  });

  it('clears the date', async () => {
    const onChange = await renderField();

    await pressButton('Clear date');

    expect(onChange).toHaveBeenCalledWith(null);
  });
});
