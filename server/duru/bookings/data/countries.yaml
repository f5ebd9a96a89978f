# What the checklist needs of each country in the catalog.
# entry: schengen (ETIAS applies; Cyprus and the enclosed microstates too), uk (ETA) or other.
# plugs: the socket types that a Korean plug (type F, 4.8 mm pins) does not fit reliably.
countries:
  "AD": {entry: schengen, currency: EUR}
  "AL": {entry: other, currency: ALL}
  "AT": {entry: schengen, currency: EUR}
  "BA": {entry: other, currency: BAM}
  "BE": {entry: schengen, currency: EUR}
  "BG": {entry: schengen, currency: EUR}
  "CH": {entry: schengen, currency: CHF, plugs: [J]}
  "CY": {entry: schengen, currency: EUR, plugs: [G]}
  "CZ": {entry: schengen, currency: CZK}
  "DE": {entry: schengen, currency: EUR}
  "DK": {entry: schengen, currency: DKK}
  "EE": {entry: schengen, currency: EUR}
  "ES": {entry: schengen, currency: EUR}
  "FI": {entry: schengen, currency: EUR}
  "FR": {entry: schengen, currency: EUR}
  "GB": {entry: uk, currency: GBP, plugs: [G]}
  "GR": {entry: schengen, currency: EUR}
  "HR": {entry: schengen, currency: EUR}
  "HU": {entry: schengen, currency: HUF}
  "IE": {entry: other, currency: EUR, plugs: [G]}
  "IS": {entry: schengen, currency: ISK}
  "IT": {entry: schengen, currency: EUR, plugs: [L]}
  "LI": {entry: schengen, currency: CHF, plugs: [J]}
  "LT": {entry: schengen, currency: EUR}
  "LU": {entry: schengen, currency: EUR}
  "LV": {entry: schengen, currency: EUR}
  "MC": {entry: schengen, currency: EUR}
  "ME": {entry: other, currency: EUR}
  "MK": {entry: other, currency: MKD}
  "MT": {entry: schengen, currency: EUR, plugs: [G]}
  "NL": {entry: schengen, currency: EUR}
  "NO": {entry: schengen, currency: NOK}
  "PL": {entry: schengen, currency: PLN}
  "PT": {entry: schengen, currency: EUR}
  "RO": {entry: schengen, currency: RON}
  "RS": {entry: other, currency: RSD}
  "SE": {entry: schengen, currency: SEK}
  "SI": {entry: schengen, currency: EUR}
  "SK": {entry: schengen, currency: EUR}
  "SM": {entry: schengen, currency: EUR, plugs: [L]}
  "TR": {entry: other, currency: TRY}
  "VA": {entry: schengen, currency: EUR, plugs: [L]}
  "XK": {entry: other, currency: EUR}
