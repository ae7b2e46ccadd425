<?xml version="1.0" encoding="utf-8"?>
<!-- Invented items that become drafts. They have no dates, so they are dated when first loaded. -->
<rss version="2.0">
  <channel>
    <title>Porchlight sample</title>
    <link>https://example.com/</link>
    <item>
      <title>Scam alert: doorstep callers offer storm repairs</title>
      <link>https://example.com/storm-repairs</link>
    </item>
    <item>
      <title>Gift card fraud rises after the holidays</title>
      <link>https://example.com/gift-cards</link>
      <description>Some cards on shop racks have been opened and sealed again, so that the balance can be spent as soon as it is loaded.</description>
    </item>
    <item>
      <title>Two jailed for running a ticket scam</title>
      <link>https://example.com/ticket-case</link>
      <description>The pair sold tickets that did not exist for three summer festivals.</description>
    </item>
  </channel>
</rss>
