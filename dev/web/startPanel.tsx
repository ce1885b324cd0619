import { mount } from './mount';
import Preview from './panel/Preview';

mount(<Preview />);
