import type { Recording } from "@/lib/recording/recording";
import type { Locator, Page } from "@playwright/test";

import type { StandInHealth } from "../standIns/StandInHealth";
import type { StandInMap } from "../standIns/StandInMap";
import type { StandInPhotos } from "../standIns/StandInPhotos";

declare global {
  const standIns: { health: StandInHealth; photos: StandInPhotos; map: StandInMap };
}

interface Point {
  x: number;
  y: number;
}

/** Uses the dev entry as a runner would. The tests, the benchmark and the screenshots share it. */
export class Driver {
  constructor(readonly page: Page) {}

  /** Screens further back stay in the page, so only what is visible counts. */
  id(testId: string | RegExp): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  field(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  control(name: string | RegExp): Locator {
    const [button, ...others] = (["button", "radio", "checkbox", "switch"] as const).map((role) =>
      this.page.getByRole(role, { name, exact: true }),
    );
    return others.reduce((any, other) => any.or(other), button);
  }

  get rows(): Locator {
    return this.id(/^row-workout-/);
  }

  async press(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.control(name).click();
  }

  async tap(...testIds: string[]): Promise<void> {
    for (const testId of testIds) await this.id(testId).click();
  }

  async answerOnboarding(maxHr = 190): Promise<void> {
    await this.tap("button-connect-health");
    await this.id("input-max-hr").fill(String(maxHr));
    await this.tap("button-finish-onboarding");
  }

  async onboard(maxHr?: number): Promise<void> {
    await this.answerOnboarding(maxHr);
    await this.settled();
  }

  /** Waits until the Workouts screen is up and no import runs. */
  async settled(timeout = 60_000): Promise<void> {
    await this.id("card-week").waitFor();
    await this.page.getByTestId("import-progress").waitFor({ state: "detached", timeout });
  }

  async refresh(): Promise<void> {
    await this.tap("button-refresh");
    await this.settled();
  }

  async relaunch(): Promise<void> {
    await this.page.reload();
    await this.settled();
  }

  async put(recordings: Recording[]): Promise<void> {
    // As one string: Playwright's own serialising of large arrays is slow.
    await this.page.evaluate(
      (json) => standIns.health.put(JSON.parse(json)),
      JSON.stringify(recordings),
    );
  }

  async record(...recordings: Recording[]): Promise<void> {
    await this.put(recordings);
    await this.refresh();
  }

  /** A point within an element, given in shares of its width and height. */
  async pointIn(element: string | Locator, across = 0.5, down = 0.5): Promise<Point> {
    const box = await (typeof element === "string" ? this.id(element) : element).boundingBox();
    if (!box) throw new Error(`${element} is not on the screen`);
    return { x: box.x + box.width * across, y: box.y + box.height * down };
  }

  async tapAt(testId: string, across: number, down = 0.5): Promise<void> {
    await this.id(testId).scrollIntoViewIfNeeded();
    const { x, y } = await this.pointIn(testId, across, down);
    await this.page.mouse.click(x, y);
  }

  async drag(from: Point, ...path: Point[]): Promise<void> {
    await this.page.mouse.move(from.x, from.y);
    await this.page.mouse.down();
    for (const { x, y } of path) await this.page.mouse.move(x, y, { steps: 12 });
    await this.page.mouse.up();
  }
}
