export type Color = readonly [red: number, green: number, blue: number];

export interface Scene {
  zenith: Color;
  horizon: Color;
  sun: Color;
  /** Fractions of the picture's width and height. */
  sunPosition: readonly [x: number, y: number];
  rock: Color;
  forest: Color;
  /** Scales the height of the mountains. */
  relief: number;
  hasSnow: boolean;
  hasLake: boolean;
}

export const SCENES = {
  glacier: {
    zenith: [12, 92, 132],
    horizon: [150, 205, 222],
    sun: [255, 250, 235],
    sunPosition: [0.95, -0.1],
    rock: [92, 84, 84],
    forest: [30, 62, 48],
    relief: 1.15,
    hasSnow: true,
    hasLake: false,
  },
  alpineLake: {
    zenith: [36, 110, 184],
    horizon: [196, 222, 238],
    sun: [255, 248, 226],
    sunPosition: [0.1, -0.05],
    rock: [96, 100, 110],
    forest: [26, 70, 52],
    relief: 1,
    hasSnow: true,
    hasLake: true,
  },
  sunrise: {
    zenith: [52, 68, 128],
    horizon: [255, 184, 128],
    sun: [255, 226, 160],
    sunPosition: [0.3, 0.36],
    rock: [70, 56, 96],
    forest: [24, 26, 48],
    relief: 0.7,
    hasSnow: false,
    hasLake: false,
  },
  sunsetLake: {
    zenith: [70, 52, 120],
    horizon: [250, 146, 116],
    sun: [255, 206, 140],
    sunPosition: [0.66, 0.36],
    rock: [66, 44, 88],
    forest: [22, 22, 44],
    relief: 0.55,
    hasSnow: false,
    hasLake: true,
  },
  morning: {
    zenith: [104, 164, 200],
    horizon: [236, 236, 220],
    sun: [255, 244, 208],
    sunPosition: [0.76, 0.2],
    rock: [62, 108, 104],
    forest: [22, 66, 48],
    relief: 0.6,
    hasSnow: false,
    hasLake: false,
  },
} satisfies Record<string, Scene>;

export type SceneName = keyof typeof SCENES;
