import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { ScreensBehindSheets, SheetContainer } from './SheetContainer';

function createApp(isSheetOpen) {
  return (
    <>
      <ScreensBehindSheets>
        <Text>Screen</Text>
      </ScreensBehindSheets>
      {/* The extra view keeps the sheet's iOS attribute from hiding the screen. */}
      <View>{isSheetOpen && <SheetContainer />}</View>
    </>
  );
}

it('hides the screen from TalkBack while a sheet is open', () => {
  render(createApp(true));

  expect(screen.queryByText('Screen')).toBeNull();
});

it('shows the screen to TalkBack again once the sheet has closed', () => {
  render(createApp(true));

  screen.rerender(createApp(false));

  expect(screen.getByText('Screen')).toBeOnTheScreen();
});
