/** Runs the jobs that it is given one at a time, in order; a failure does not hold up the next. */
export function serialQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Result | Promise<Result>): Promise<Result> => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
