export class FakeClock {
  private time;

  /** A time without a UTC offset is local. */
  constructor(time) {
    this.setTime(time);
  }

  setTime(time) {
    this.time = new Date(time);
  }

  getCurrentTime() {
    return new Date(this.time);
  }
}
