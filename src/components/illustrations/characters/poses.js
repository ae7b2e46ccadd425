const RESTING_ARM = { elbowX: 6, elbowY: 21, handX: 7, handY: 41 };
const HOLDING_ARM = { elbowX: 10, elbowY: 20, handX: 7, handY: 24 };
const RAISED_ARM = { elbowX: 19, elbowY: -1, handX: 28, handY: -20, isHandOpen: true };

/** Joint positions relative to each shoulder, with x increasing away from the body. */
export const poses = {
  stand: { leftArm: RESTING_ARM, rightArm: RESTING_ARM },
  phone: { leftArm: RESTING_ARM, rightArm: { elbowX: 7, elbowY: 25, handX: 16, handY: 14 } },
  tablet: { leftArm: HOLDING_ARM, rightArm: HOLDING_ARM },
  wave: {
    leftArm: RESTING_ARM,
    rightArm: { elbowX: 17, elbowY: 10, handX: 25, handY: -10, isHandOpen: true },
  },
  cheer: { leftArm: RAISED_ARM, rightArm: RAISED_ARM },
  stop: {
    leftArm: { elbowX: 15, elbowY: 19, handX: 4, handY: 35 },
    rightArm: { elbowX: 14, elbowY: 18, handX: 18, handY: 1, isHandOpen: true, handScale: 1.45 },
  },
};
