import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Dimensions, ScrollView } from 'react-native';

import { chooseRadio, pressButton } from '@test/actions';
import { renderWithTheme } from '@test/renderWithTheme';

import { Button } from './Button';
import { ChipGroup } from './Chip';

const OPTIONS = ['Vitals', 'Files'].map((value) => ({ value, label: value }));
const FILES_LAYOUT = { x: 900, width: 100 };
const EXPECTED_SCROLL = { x: 950 - Dimensions.get('window').width / 2, animated: false };

const { scrollTo } = ScrollView.prototype;

function SectionPicker({ initialValue }) {
  const [value, setValue] = useState(initialValue);
  return (
    <>
      <ChipGroup label="Section" options={OPTIONS} value={value} onChange={setValue} isScrollable />
      <Button label="Open files" onPress={() => setValue('Files')} />
    </>
  );
}

function renderPicker(initialValue, themeOptions) {
  renderWithTheme(<SectionPicker initialValue={initialValue} />, themeOptions);
  fireEvent(screen.getByRole('radio', { name: 'Files' }), 'layout', {
    nativeEvent: { layout: FILES_LAYOUT },
  });
}

beforeEach(() => scrollTo.mockClear());

test.each([false, true])('centres the initially selected chip when isRtl is %p', (isRtl) => {
  renderPicker('Files', { isRtl });

  expect(scrollTo).toHaveBeenCalledWith(EXPECTED_SCROLL);
});

test('centres a chip that another control selects', async () => {
  renderPicker('Vitals');

  await pressButton('Open files');

  expect(scrollTo).toHaveBeenCalledWith(EXPECTED_SCROLL);
});

test('does not move a pressed chip', async () => {
  renderPicker('Vitals');

  await chooseRadio('Files');

  expect(scrollTo).not.toHaveBeenCalled();
});
