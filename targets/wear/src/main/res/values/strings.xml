<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="rating_title">Did that help?</string>
  <string name="skip">Skip</string>
  <string name="stop">Stop</string>
  <string-array name="rating_labels">
    <item>1 · Not at all</item>
    <item>2 · A little</item>
    <item>3 · Somewhat</item>
    <item>4 · Quite a bit</item>
    <item>5 · A lot</item>
  </string-array>
</resources>
