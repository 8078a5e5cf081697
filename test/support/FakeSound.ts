/** Stands in for react-native-sound 0.13.0, with the behaviour of its source. */
export default class FakeSound {
  static MAIN_BUNDLE = '';
  static category;
  static isFileMissing;
  static instances;

  static resetState() {
    Object.assign(FakeSound, { category: null, isFileMissing: false, instances: [] });
  }

  /** Returns the players that are audible. */
  static getPlaying() {
    return FakeSound.instances.filter((sound) => sound.isAudible);
  }

  static setCategory(name, isMixing = false) {
    FakeSound.category = { name, isMixing };
  }

  static setActive() {}

  isLoaded = false;
  isAudible = false;
  loopCount = 0;

  constructor(fileName, _basePath, onLoad) {
    // Android fixes a player's stream when it is constructed.
    Object.assign(this, { fileName, category: FakeSound.category });
    FakeSound.instances.push(this);
    const error = FakeSound.isFileMissing ? { code: -1 } : null;
    void Promise.resolve().then(() => {
      this.isLoaded = error === null;
      onLoad(error);
    });
  }

  setNumberOfLoops(loopCount) {
    // A call before loading does not reach native code.
    this.loopCount = this.isLoaded ? loopCount : this.loopCount;
    return this;
  }

  play(onEnd) {
    Object.assign(this, { isAudible: this.isLoaded, onEnd });
    return this;
  }

  release() {
    Object.assign(this, { isAudible: false, isLoaded: false });
  }

  getCurrentTime(callback) {
    if (this.isLoaded) {
      callback(0, this.isAudible);
    }
  }

  getSystemVolume(callback) {
    callback(0.7);
  }
}
