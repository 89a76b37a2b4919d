import { render, screen } from '@testing-library/react-native';

import { Dropdown } from '@/components/editor/Dropdown';
import { ModalContext } from '@/components/ui/ModalProvider';

import { openPicker } from '../../support/editor';

function buildDropdown(isSuspended: boolean) {
  return (
    <ModalContext value={{ presentedId: null, setPresentedId: jest.fn(), isSuspended }}>
      <Dropdown
        label="Category"
        options={['Housing', 'Health']}
        value="Housing"
        onChange={jest.fn()}
        getOptionLabel={String}
        renderOption={() => null}
        optionHeight={44}
        isDisabled={false}
        style={null}
      >
        {null}
      </Dropdown>
    </ModalContext>
  );
}

describe('Dropdown', () => {
  it('closes its menu when the app locks', async () => {
    render(buildDropdown(false));
    await openPicker('Category');
    const option = screen.getByRole('radio', { name: 'Health' });

    screen.rerender(buildDropdown(true));

    expect(option).not.toBeOnTheScreen();
  });
});
