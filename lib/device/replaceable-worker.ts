/** What expo-sqlite's worker answers. */
interface Reply {
  id: number;
  error?: Error | null;
}

/** A file handle throws, writes too little, or fails as the journal is opened. */
function isFileFault(error: Error): boolean {
  return error instanceof DOMException || /disk I\/O error|unable to open/.test(error.message);
}

/**
 * Stands between expo-sqlite and its worker, which it would keep for the life of the page.
 * The worker lets a file handle's exception tear through SQLite's stack, after which nothing in it
 * can be trusted. So it is ended there, like a killed process, and the next one rolls back from the journal.
 */
export class ReplaceableWorker extends EventTarget {
  /** What ended the worker. Every request gets it as its answer until `replace`. */
  fault: Error | null = null;
  private worker: Worker;

  constructor(private readonly spawn: () => Worker) {
    super();
    this.worker = this.start();
  }

  postMessage(request: { id: number }) {
    if (this.fault) this.answer({ id: request.id, error: this.fault });
    else this.worker.postMessage(request);
  }

  replace() {
    this.worker.terminate();
    this.fault = null;
    this.worker = this.start();
  }

  private start(): Worker {
    const worker = this.spawn();
    worker.onmessage = ({ data }: MessageEvent<Reply>) => {
      if (data.error && isFileFault(data.error)) {
        this.fault = data.error;
        worker.terminate();
      }
      this.answer(data);
    };
    return worker;
  }

  private answer(data: Reply) {
    this.dispatchEvent(new MessageEvent("message", { data }));
  }
}
