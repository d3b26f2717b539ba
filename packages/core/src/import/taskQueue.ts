import { sumBy } from 'es-toolkit';

import type { ImportCounts, ImportTask } from './importResult';

export interface QueuedTask extends ImportTask {
  folderPath: string[];
  /** The task's share of the whole import, from 0 to 1. */
  weight: number;
}

/** Orders tasks depth first, so that one archive is released before the next is opened. */
export class TaskQueue {
  /** What the waiting tasks are expected to produce. */
  readonly pendingCounts: ImportCounts = { songs: 0, setlists: 0, attachments: 0 };
  completedFraction = 0;
  private stack: QueuedTask[] = [];
  private readonly deferredTasks: QueuedTask[] = [];

  constructor(tasks: ImportTask[]) {
    this.completeTask({ folderPath: [], weight: 1 }, tasks);
  }

  takeTask(): QueuedTask | undefined {
    if (this.stack.length === 0) this.stack = this.deferredTasks.splice(0).reverse();
    const task = this.stack.pop();
    if (task) this.adjustPendingCounts(task, -1);
    return task;
  }

  /** Divides the weight of `parent` among its `subtasks`, or counts it as done if it has none. */
  completeTask(parent: Pick<QueuedTask, 'folderPath' | 'weight'>, subtasks: ImportTask[]): void {
    if (subtasks.length === 0) this.completedFraction += parent.weight;
    const getCost = (task: ImportTask): number => task.relativeCost || 1;
    const totalCost = sumBy(subtasks, getCost);
    const tasks = subtasks.map((task) => ({
      ...task,
      folderPath: [...parent.folderPath, ...(task.folderPath ?? [])],
      weight: (parent.weight * getCost(task)) / totalCost,
    }));
    for (const task of tasks) {
      this.adjustPendingCounts(task, 1);
      if (task.isDeferred) this.deferredTasks.push(task);
    }
    for (const task of tasks.reverse()) {
      if (!task.isDeferred) this.stack.push(task);
    }
  }

  private adjustPendingCounts({ expectedCounts }: ImportTask, sign: 1 | -1): void {
    this.pendingCounts.songs += sign * (expectedCounts.songs ?? 0);
    this.pendingCounts.setlists += sign * (expectedCounts.setlists ?? 0);
    this.pendingCounts.attachments += sign * (expectedCounts.attachments ?? 0);
  }
}
