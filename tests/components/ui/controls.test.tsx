import { render, screen, userEvent } from '@testing-library/react-native';
import Bell from 'lucide-react-native/icons/bell';
import { AccessibilityInfo } from 'react-native';

import {
  Button,
  ChipRow,
  IconButton,
  MessageInput,
  Notice,
  RemoteImage,
  SearchField,
  Spinner,
  SwitchRow,
  TextField,
} from '@/components/ui';

describe('Button', () => {
  it('ignores presses while loading', async () => {
    const onPress = jest.fn();
    render(<Button label="Save" loading onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('IconButton', () => {
  it('includes its count in its label', () => {
    render(<IconButton icon={Bell} label="Notifications" count={3} onPress={jest.fn()} />);

    expect(screen.getByRole('button')).toHaveAccessibleName('Notifications, 3 new');
  });
});

describe('ChipRow', () => {
  it('reports the value of the pressed chip', async () => {
    const onChange = jest.fn();
    const options = [
      { value: 'all', label: 'All' },
      { value: 'unread', label: 'Unread' },
    ];
    render(<ChipRow options={options} value="all" onChange={onChange} />);

    await userEvent.press(screen.getByRole('tab', { name: 'Unread', selected: false }));

    expect(onChange).toHaveBeenCalledWith('unread');
  });
});

describe('SwitchRow', () => {
  it('reports the opposite of its value', async () => {
    const onChange = jest.fn();
    render(<SwitchRow title="Journal" value onChange={onChange} />);

    await userEvent.press(screen.getByRole('switch', { name: 'Journal', checked: true }));

    expect(onChange).toHaveBeenCalledWith(false);
  });
});

describe('TextField', () => {
  it('shows its error in place of its hint', () => {
    render(<TextField label="Handle" hint="3 to 20 characters" error="That handle is taken." />);

    expect(screen.getByRole('alert')).toHaveTextContent('That handle is taken.');
    expect(screen.queryByText('3 to 20 characters')).not.toBeOnTheScreen();
  });

  it('counts user-perceived characters', () => {
    render(<TextField label="Caption" value="Hi 👩‍🌾" characterLimit={2200} />);

    expect(screen.getByText('4 / 2,200')).toBeOnTheScreen();
  });

  it('reveals a password on request', async () => {
    render(<TextField label="Password" secureTextEntry />);

    await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('SearchField', () => {
  it('clears its text', async () => {
    const onChangeText = jest.fn();
    render(<SearchField placeholder="Search" value="mint" onChangeText={onChangeText} />);

    await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));

    expect(onChangeText).toHaveBeenCalledWith('');
  });
});

describe('MessageInput', () => {
  it.each([
    ['blank', ' \n'],
    ['overlong', 'abcdef'],
  ])('does not send %s text', (_, value) => {
    render(
      <MessageInput
        value={value}
        placeholder="Message"
        sendLabel="Send"
        characterLimit={5}
        onSend={jest.fn()}
      />,
    );

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('RemoteImage', () => {
  it('leaves the signature out of its cache key', () => {
    render(<RemoteImage url="/media/leaf?signature=abc" alt="A leaf" />);

    expect(screen.getByLabelText('A leaf')).toHaveProp('source', [
      expect.objectContaining({ cacheKey: '/media/leaf' }),
    ]);
  });
});

describe('for a screen reader', () => {
  it('announces the error of a field', () => {
    render(<TextField label="Email" error="Enter your email address." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your email address.');
  });

  it('announces a notice of a failure with its title', () => {
    render(<Notice tone="danger" title="Not saved." message="Try again." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved. Try again.');
  });

  it('does not announce an ordinary notice', () => {
    render(<Notice message="For information only." />);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('exposes a spinner with its label', () => {
    render(<Spinner aria-label="Exporting" />);

    expect(screen.getByRole('progressbar', { name: 'Exporting' })).toBeOnTheScreen();
  });
});
