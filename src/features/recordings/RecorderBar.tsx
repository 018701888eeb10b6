export { PermissionHost as RecorderBar } from '../permissions/PermissionHost';
