import { theme } from '../../src/constants/theme';
import { mount } from './mount';
import Preview from './panel/Preview';

for (const [name, color] of Object.entries(theme.colors)) {
  document.documentElement.style.setProperty(`--${name}`, color);
}

mount(<Preview />);
