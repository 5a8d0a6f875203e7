/** The Modal's props that call `onShow` once a field in it can take the keyboard. */
export const useShowProps = (onShow) => ({ onShow });
