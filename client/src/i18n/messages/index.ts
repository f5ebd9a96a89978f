export { common } from "./common";
export { format } from "./format";
