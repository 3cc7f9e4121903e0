import { expect } from '@playwright/test';
import { PASSWORD } from './api';

/** Page object for the app. `setControls`, `advanceClock` and `getDeviceLog` need the dev entry. */
export class AppPage {
  constructor(page, origin) {
    this.page = page;
    this.origin = origin;
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  /** Cards and statistics have the `group` role. */
  getGroup(name) {
    return this.getByRole('group', name);
  }

  getField(label) {
    const inputs = this.page.locator('input, textarea').filter({ visible: true });
    return this.page.getByLabel(label, { exact: true }).and(inputs);
  }

  /** Clicks the last match, because an open dialog is last in the DOM. */
  async clickButton(name) {
    await this.getButton(name).last().click();
  }

  async selectTab(name) {
    await this.getByRole('tab', name).click();
  }

  async selectOption(name) {
    await this.getByRole('radio', name).click();
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) await this.getField(label).fill(value);
  }

  async chooseFile(buttonName, file) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.clickButton(buttonName);
    await (await fileChooser).setFiles(file);
  }

  async loadPath(path) {
    await this.page.goto(this.origin + path);
  }

  async openBrowserTab(path) {
    const tab = new AppPage(await this.page.context().newPage(), this.origin);
    await tab.loadPath(path);
    return tab;
  }

  async setControls(values) {
    await this.page.waitForFunction(() => globalThis.thrumDev);
    await this.page.evaluate((state) => globalThis.thrumDev.controls.setState(state), values);
  }

  async advanceClock(seconds) {
    await this.page.evaluate((ms) => globalThis.thrumDev.advance(ms), seconds * 1000);
  }

  /** The calls recorded by the share sheet, reminder, settings and vibration stubs. */
  getDeviceLog() {
    return this.page.evaluate(() => globalThis.thrumDev.controls.getState().notes);
  }

  async signIn(user, password = PASSWORD) {
    await this.fillFields({ 'E-mail': user.email, Password: password });
    await this.clickButton('Sign in');
    await expect(this.getByRole('tab', 'Journal')).toBeVisible();
  }

  async signOut() {
    await this.selectTab('Me');
    await this.clickButton('Sign out');
    await this.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(this.getByRole('heading', 'Sign in')).toBeVisible();
  }

  async pairSensor(bpm) {
    await this.setControls({ bpm });
    await this.clickButton('No sensor connected');
    await this.clickButton(/Simulated strap/);
    await this.clickButton('Done');
  }

  async startWorkout(typeName = /Indoor/) {
    await this.selectTab('Workout');
    await this.selectOption(typeName);
    await this.clickButton(/^(Start workout|Continue without HR)$/);
    await expect(this.getByRole('timer')).toBeVisible();
  }

  /** Holds the stop button until the summary or a dialog appears. */
  async stopWorkout() {
    await this.getButton('Hold to stop').hover();
    await this.page.mouse.down();
    await expect(this.getButton('Edit or delete').or(this.getByRole('dialog'))).toBeVisible();
    await this.page.mouse.up();
  }

  async recordWorkout(durationS, typeName) {
    await this.startWorkout(typeName);
    await this.advanceClock(durationS);
    await this.stopWorkout();
  }

  async editWorkout(valuesByLabel) {
    await this.clickButton('Edit or delete');
    await this.clickButton('Edit title and notes');
    await this.fillFields(valuesByLabel);
    await this.clickButton('Save');
  }

  async deleteWorkout() {
    await this.clickButton('Edit or delete');
    await this.clickButton('Delete workout');
    await this.clickButton('Delete');
  }
}
