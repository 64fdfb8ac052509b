export default function setUpTests() {}
