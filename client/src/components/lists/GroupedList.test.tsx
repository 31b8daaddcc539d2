import { useState } from 'react';

import { renderScreen } from '../../testing/renderScreen';
import { pressControl } from '../../testing/screenActions';
import { findButton } from '../../testing/screenQueries';
import { Button } from '../buttons/Button';
import { GroupedList } from './GroupedList';
import { ListRow } from './ListRow';

/** Leaves a press on the row "Chess" pending, then recycles its cell for the row "Robotics". */
async function recyclePendingCell() {
  const handlePress = jest.fn().mockReturnValue(new Promise(() => undefined));

  function ClubList() {
    const [clubName, setClubName] = useState('Chess');
    return (
      <GroupedList
        header={<Button label="Replace" onPress={() => setClubName('Robotics')} />}
        sections={[{ items: [clubName] }]}
        getItemKey={(name) => name}
        renderItem={(name) => <ListRow title={name} onPress={() => handlePress(name)} />}
      />
    );
  }

  await renderScreen(ClubList);
  await pressControl('Chess');
  await pressControl('Replace');
  return handlePress;
}

it('shows no spinner in a cell that was recycled during a pending press', async () => {
  await recyclePendingCell();

  expect(await findButton('Robotics')).not.toBeBusy();
});

it('accepts a press in a cell that was recycled during a pending press', async () => {
  const handlePress = await recyclePendingCell();

  await pressControl('Robotics');

  expect(handlePress).toHaveBeenLastCalledWith('Robotics');
});
