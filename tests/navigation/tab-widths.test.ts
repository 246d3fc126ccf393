import { calculateTabWidths } from '@/navigation/tab-widths';

// The inside of the capsule on a 320 px screen.
const NARROW_CAPSULE_WIDTH = 276;

it('keeps five tabs at full touch size on a narrow phone', () => {
  expect(calculateTabWidths(NARROW_CAPSULE_WIDTH, 5)).toEqual({ activeWidth: 100, inactiveWidth: 44 });
});

it('divides the capsule evenly when every tab has room for a label', () => {
  expect(calculateTabWidths(NARROW_CAPSULE_WIDTH, 2)).toEqual({ activeWidth: 138, inactiveWidth: 138 });
});
