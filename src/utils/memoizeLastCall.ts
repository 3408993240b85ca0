/** Returns `compute` with its latest result cached for as long as every argument is identical. */
export function memoizeLastCall<Arguments extends unknown[], Result>(
  compute: (...parameters: Arguments) => Result,
): (...parameters: Arguments) => Result {
  let lastCall: { parameters: Arguments; result: Result } | undefined;
  return (...parameters) => {
    if (
      !lastCall?.parameters.every((parameter, index) => Object.is(parameter, parameters[index]))
    ) {
      lastCall = { parameters, result: compute(...parameters) };
    }
    return lastCall.result;
  };
}
