import {defineStep} from './step';

/** Talking to the class with one hand on the hip. */
export const EXPLAINING = defineStep({
  beatCount: 4,
  keyframes: [
    {
      beat: 0,
      pelvis: [0.47, 0.92, 0],
      hips: [0, 0, 6],
      shoulders: [0, 0, -4],
      head: [0, -12, -4],
      leftFoot: [0.6, 0, 0.1, 0],
      rightFoot: [0.26, 0, 0.12, 0],
      leftHand: [0.03, -0.34, 0.04],
      rightHand: [-0.18, -0.26, 0.24],
    },
    {
      beat: 2,
      pelvis: [0.45, 0.92, 0],
      head: [4, 6, 2],
      rightHand: [-0.3, -0.12, 0.18],
    },
  ],
});

/** The right hand stays above the shoulder, so any frame shows which arm it is. */
export const RIGHT_ARM_RAISE = defineStep({
  beatCount: 4,
  keyframes: [
    {beat: 0, rightHand: [-0.49, 0.1, 0.04]},
    {beat: 2, shoulders: [0, 0, -5], rightHand: [-0.28, 0.38, 0.04]},
  ],
});
