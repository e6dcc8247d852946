import { lightColors } from '../../../../theme';
import { getTileAppearance } from './tileAppearance';

it('gives every state its own icon, so that greyscale loses nothing', () => {
  const states = ['correct', 'wrong', 'answered', 'waiting', 'here', 'away'];

  const icons = states.map(state => getTileAppearance(lightColors, state).Icon);

  expect(new Set(icons).size).toBe(states.length);
});
