- id: swiss-alps
  name: Swiss Alps
  nameKo: 스위스 알프스
  area: alps
  description:
    en: Ride mountain trains up the Jungfrau and face the Matterhorn. Slow down with a lake cruise in Lucerne.
    ko: 산악열차로 융프라우에 오르고 마터호른을 마주해요. 루체른에서는 유람선을 타며 쉬어 가요.
  baseCityIds: [interlaken, zermatt, lucerne]
  posterCityId: interlaken

- id: tuscany
  name: Tuscany
  nameKo: 토스카나
  area: southern
  description:
    en: Renaissance cities sit among vineyards and cypress lanes. Dinner is a shared steak and a bottle of Chianti.
    ko: 포도밭과 사이프러스 길 사이로 르네상스 도시가 이어져요. 저녁은 티본스테이크에 키안티 한 잔이에요.
  baseCityIds: [florence, siena, pisa]
  posterCityId: siena

- id: andalusia
  name: Andalusia
  nameKo: 안달루시아
  area: southern
  description:
    en: Moorish palaces and white towns bake in the southern sun. Nights belong to tapas and flamenco.
    ko: 이슬람 궁전과 하얀 마을이 햇살 아래 빛나요. 밤에는 타파스와 플라멩코가 기다려요.
  baseCityIds: [seville, granada, ronda, cordoba]
  posterCityId: seville

- id: amalfi-coast
  name: Amalfi Coast
  nameKo: 아말피 해안
  area: southern
  description:
    en: Pastel towns cling to cliffs above the sea. Hop between them by ferry, lemon sorbet in hand.
    ko: 바다 절벽에 파스텔빛 마을이 층층이 매달려 있어요. 레몬 셔벗을 들고 페리로 옮겨 다녀요.
  baseCityIds: [positano, amalfi, sorrento]
  posterCityId: positano

- id: provence
  name: Provence
  nameKo: 프로방스
  area: western
  description:
    en: Follow Cézanne and Van Gogh through market towns and Roman ruins. The lavender peaks in early July.
    ko: 세잔과 고흐가 사랑한 빛을 따라 걸어요. 7월 초에는 라벤더가 들판을 덮어요.
  baseCityIds: [avignon, aix-en-provence, marseille]
  posterCityId: avignon

- id: french-riviera
  name: French Riviera
  nameKo: 코트다쥐르
  area: western
  description:
    en: One coastal train links beaches, hill villages and Monaco. Even winter is mild enough for a terrace.
    ko: 해안 열차 하나로 해변과 모나코까지 둘러봐요. 겨울에도 테라스에 앉을 만큼 포근해요.
  baseCityIds: [nice, monaco]
  posterCityId: nice

- id: bavaria
  name: Bavaria
  nameKo: 바이에른
  area: central
  description:
    en: King Ludwig's castles rise at the foot of the Alps. Walled towns and beer halls fill the days between.
    ko: 알프스 자락에 동화 같은 성이 서 있어요. 중세 골목을 걷고 비어홀에서 하루를 마쳐요.
  baseCityIds: [munich, fussen, nuremberg, rothenburg-ob-der-tauber]
  posterCityId: fussen

- id: dalmatian-coast
  name: Dalmatian Coast
  nameKo: 달마티아 해안
  area: southern
  description:
    en: Red roofs and stone walls line the clear Adriatic. Summer catamarans call at the islands on the way.
    ko: 맑은 아드리아해를 따라 붉은 지붕이 이어져요. 여름에는 쾌속선으로 섬에 들러요.
  baseCityIds: [dubrovnik, split]
  posterCityId: dubrovnik

- id: greek-islands
  name: Greek Islands
  nameKo: 그리스 섬
  area: southern
  description:
    en: White lanes and blue domes look out on the Aegean. Swim by day and save the evening for the sunset.
    ko: 하얀 골목과 파란 지붕 너머로 에게해가 펼쳐져요. 낮에는 수영하고 저녁에는 노을을 봐요.
  baseCityIds: [santorini, mykonos]
  posterCityId: santorini

- id: salzkammergut
  name: Salzburg and the Lakes
  nameKo: 잘츠카머구트
  area: alps
  description:
    en: Mozart's home town opens onto mountain lakes. Stay the night to have Hallstatt to yourself at dawn.
    ko: 모차르트의 고향에서 호수 마을로 떠나요. 하룻밤 묵으면 고요한 할슈타트의 아침을 만나요.
  baseCityIds: [salzburg, hallstatt]
  posterCityId: hallstatt

- id: alsace
  name: Alsace
  nameKo: 알자스
  area: western
  description:
    en: Half-timbered houses lean over canals along the wine road. In December every square is a Christmas market.
    ko: 와인 가도를 따라 알록달록한 목조 집이 늘어서요. 12월에는 광장마다 크리스마스 마켓이 열려요.
  baseCityIds: [strasbourg, colmar]
  posterCityId: colmar

- id: dolomites
  name: Dolomites
  nameKo: 돌로미티
  area: alps
  description:
    en: Cable cars lift you to meadows beneath limestone towers. The trails are clear from late June to September.
    ko: 케이블카로 바위 봉우리 아래 초원까지 올라가요. 하이킹은 6월 말부터 9월까지가 좋아요.
  baseCityIds: [bolzano, cortina-d-ampezzo]
  posterCityId: cortina-d-ampezzo

- id: bohemia
  name: Bohemia
  nameKo: 보헤미아
  area: central
  description:
    en: The Vltava winds past castles and red-roofed old towns. The pilsner is fresh and the prices are kind.
    ko: 블타바강이 고성과 붉은 지붕 마을을 감싸 흘러요. 맥주는 신선하고 물가는 부담이 적어요.
  baseCityIds: [prague, cesky-krumlov]
  posterCityId: cesky-krumlov

- id: flanders
  name: Flanders
  nameKo: 플랑드르
  area: western
  description:
    en: Canals and guild houses are a short train ride apart. Waffles, chocolate and abbey beer come with each stop.
    ko: 운하 도시들이 기차로 가깝게 이어져요. 들르는 곳마다 와플과 초콜릿, 수도원 맥주를 맛봐요.
  baseCityIds: [bruges, ghent, antwerp]
  posterCityId: bruges

- id: sicily
  name: Sicily
  nameKo: 시칠리아
  area: southern
  description:
    en: Greek theatres look out on Etna and the sea. Palermo's markets serve arancini and cannoli all day.
    ko: 고대 극장 너머로 에트나 화산과 바다가 보여요. 시장에서는 아란치니와 카놀리를 맛봐요.
  baseCityIds: [palermo, taormina]
  posterCityId: taormina

- id: lake-geneva
  name: Lake Geneva
  nameKo: 레만 호수
  area: alps
  description:
    en: Paddle steamers pass Chillon Castle and the Lavaux vineyards. The French Alps fill the far shore.
    ko: 증기선을 타고 시옹성과 라보 포도밭을 지나요. 호수 건너편에는 알프스가 펼쳐져요.
  baseCityIds: [montreux, lausanne, geneva]
  posterCityId: montreux

- id: french-alps
  name: French Alps
  nameKo: 프랑스 알프스
  area: alps
  description:
    en: A cable car climbs to 3,800 m beside Mont Blanc. Come back down to swim in Annecy's turquoise lake.
    ko: 케이블카로 몽블랑 바로 앞까지 올라가요. 내려와서는 에메랄드빛 안시 호수에서 쉬어요.
  baseCityIds: [chamonix, annecy]
  posterCityId: annecy

- id: norwegian-fjords
  name: Norway's Fjords
  nameKo: 노르웨이 피오르
  area: northern
  description:
    en: The Bergen Line crosses a snowy plateau to the fjords. Boats slip between cliffs and waterfalls.
    ko: 기차로 눈 덮인 고원을 넘어 피오르에 닿아요. 배를 타고 절벽과 폭포 사이를 지나요.
  baseCityIds: [bergen, oslo]
  posterCityId: bergen

- id: lapland
  name: Lapland
  nameKo: 라플란드
  area: northern
  description:
    en: Chase the northern lights above the Arctic Circle. Short winter days are for huskies and Santa's village.
    ko: 북극권의 밤하늘에서 오로라를 기다려요. 낮에는 허스키 썰매를 타고 산타 마을에 가요.
  baseCityIds: [rovaniemi, tromso]
  posterCityId: tromso

- id: baltic-capitals
  name: Baltic Capitals
  nameKo: 발트해의 수도
  area: eastern
  description:
    en: Hanseatic old towns stand a coach ride apart. Summer evenings stay light and the lanes uncrowded.
    ko: 한자 동맹 시절의 구시가를 버스로 이어 다녀요. 여름에는 밤늦도록 환해서 걷기 좋아요.
  baseCityIds: [tallinn, riga]
  posterCityId: tallinn
