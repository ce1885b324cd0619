import { mix } from './colour';

export type Light = {
  sky: readonly [zenith: string, middle: string, horizon: string];
  sun: string;
  shade: string;
  /** How far every surface sinks towards the shade. */
  gloom: number;
  /** Metres of shadow for each metre of height. */
  shadowLength: number;
  lampsOn: boolean;
};

export const LAMPLIGHT = '#ffd58a';

const TIMES_OF_DAY: Record<string, Light> = {
  dawn: {
    sky: ['#8fa6d8', '#ecc6cf', '#ffe6c9'],
    sun: '#ffdcc6',
    shade: '#4b4a7c',
    gloom: 0.05,
    shadowLength: 1.2,
    lampsOn: false,
  },
  morning: {
    sky: ['#69b6c9', '#b9e0dc', '#fbf3d9'],
    sun: '#fff3d1',
    shade: '#2f5266',
    gloom: 0,
    shadowLength: 0.9,
    lampsOn: false,
  },
  noon: {
    sky: ['#63a0d6', '#a6d0ec', '#eef5f4'],
    sun: '#fffdf2',
    shade: '#2f4670',
    gloom: 0,
    shadowLength: 0.5,
    lampsOn: false,
  },
  afternoon: {
    sky: ['#7fb0cf', '#f1dfba', '#ffc983'],
    sun: '#ffd18c',
    shade: '#54455f',
    gloom: 0.02,
    shadowLength: 1.3,
    lampsOn: false,
  },
  sunset: {
    sky: ['#6c76ad', '#e8aca0', '#ffd495'],
    sun: '#ffb383',
    shade: '#3f3263',
    gloom: 0.1,
    shadowLength: 1.6,
    lampsOn: true,
  },
  dusk: {
    sky: ['#20396f', '#5f80b8', '#f7c39f'],
    sun: '#ffd3bd',
    shade: '#1a2450',
    gloom: 0.29,
    shadowLength: 0.4,
    lampsOn: true,
  },
};

export const LIGHTS = Object.values(TIMES_OF_DAY);
export const DAYLIGHTS = LIGHTS.filter(light => !light.lampsOn);

/** The same hour inside a room, where light bounces warm off the walls. */
export function indoors(light: Light): Light {
  return {
    ...light,
    sun: mix(light.sun, '#ffffff', 0.5),
    shade: '#54463f',
    gloom: light.gloom / 3,
  };
}

const SHADE = { top: 0, front: 0.05, side: 0.3, under: 0.42 };
export type Facing = keyof typeof SHADE;

export function illuminate(light: Light, colour: string, facing: Facing): string {
  const sunned = mix(colour, light.sun, facing === 'top' || facing === 'front' ? 0.14 : 0);
  return mix(mix(sunned, light.shade, SHADE[facing]), light.shade, light.gloom);
}
