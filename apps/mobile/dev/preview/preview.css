/* react-native-web ignores a Switch's thumbColor while it is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}
