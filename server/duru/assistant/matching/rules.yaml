# A rule is a weight and regular expressions; it scores once if any of them occurs in the question.
# The question is in lower case, without apostrophes, and with names replaced: @stop is a city of
# the trip, @city another city, and @place a guide place. <name> stands for one of the terms.
terms:
  town: '@stop|@city'
  name: '@stop|@city|@place'
  count: '\d+|\b(?:an?|one|two|three|four|five|six|seven|a couple of|a few)\b'
  nights: '\d+ ?박|\d+ ?일(?! ?차|째|정)|하루|하룻밤|이틀|사흘|나흘|닷새|(?:한|두|세|네) ?(?:밤|박)|일박|며칠'
  money: '[₩€$] ?\d|\b(?:\d[\d,.]*|one|two|three|four|five|six|seven|eight|nine|ten) ?(?:million|mil\b|[mk]? ?(?:won|krw|eur|euros?|usd|dollars?)\b)|[\d천백십] ?만 ?원|\d{3} ?만|[천백] ?만 ?(?:으로|이면)|\d ?(?:원|유로|달러)'
  day: '\bday ?(?:\d+|one|two|three|four|five|six|seven)\b|\b(?:first|second|third|fourth|fifth|sixth|last|final|free|full|empty|arrival|\d+(?:st|nd|rd|th)) (?:full )?day\b|\b(?:mon|tues|wednes|thurs|fri|satur|sun)day\b|\btomorrow|\btoday|\bthe \d+(?:st|nd|rd|th)\b|\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]* \d|\d (?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)|\d+ ?일 ?(?:차|째)|(?:첫|첫째|둘째|셋째|넷째|다섯째|마지막|번째|도착|도착한|도착하는|비는|빈) ?날|이튿날|[월화수목금토일]요일|내일|오늘|모레|\d+ ?월 ?\d+ ?일'
tools:
  none:
    - [7, '\b(weather|forecast|temperature|e-?sim|sim card|roaming|wi-?fi|insurance|tipping|tip\b(?! for)|pickpocket|scams?|dangerous|is it safe|how safe|exchange rate|atms?|translate|how do (i|you) say|joke|poem|recipe|stocks?|bitcoin|password|refund|subscription|voltage|adapt[eo]r|plugs?|tap water|time (difference|zone)|jet ?lag|what (should|do) (i|we) (pack|wear)|what to (pack|wear)|packing|baggage allowance|pharmacy|hospital|doctor|embassy|strikes?|who (won|is|was|are)|capital of|population|homework|python|football|soccer|language|laundry|toilets?|tax refund|driving licen[cs]e|log ?(in|out))\b',
       '날씨|기온|일기 ?예보|유심|이심|로밍|와이파이|보험|팁 ?(문화|줘야|주나|을|은|얼마)|소매치기|치안|위험|안전(해|한|할)|환율|환전|번역|[어말]로 (뭐|어떻게)|농담|레시피|주식|코인|비밀번호|환불|구독|전압|콘센트|어댑터|플러그|수돗물|시차|옷차림|뭐 입|무슨 옷|짐 ?싸|수하물|약국|병원|대사관|파업|수도가|인구|숙제|코딩|축구|빨래|화장실|택스|면허|로그인|로그아웃|탈퇴|로또|노래']
    - [4, '\b(rain|snow|cold|hot|warm|safe)\b.*\?|\b(cancel|lost|stolen)\b.*\b(passport|wallet|phone|bag|booking|flight|hotel|reservation)|\b(which|what|best|good|recommend)\b.{0,15}\b(hotels?|hostels?|airlines?)\b|where (should (i|we)|to) stay',
       '추워|추울|더워|더울|비 ?(와|올|오나)|분실|잃어|도난|(호텔|숙소|항공사) ?(좀 )?추천']
    - [6, '\b(lost|stolen|lose)\b.*\bpassport|\bpassport\b.*\b(lost|stolen)', '여권.*(분실|잃어|도난)']
    - [8, '\b(what time|when) (does|do|is)\b.*\b(open|close)|\bopening (hours|times)|\bwho (built|painted|designed)|\bexchange (money|cash|currency)|\bcredit card|\b(book|reserve) (me|us|a table)\b|\bhistory of\b',
       '몇 ?시.{0,4}(열|닫|문|오픈)|(영업|운영|개장) ?시간|누가 (지|만들|그)|(예약|결제)(해 ?줘|해 ?주세요)|카드 ?(결제|추천|돼)']
    - [20, '\b(exchange|withdraw)\b.*(<money>)', '환전.*(<money>)|(<money>).*환전']
    - [9, '\b(dont|do not|never) (remove|drop|skip|delete|cut|add)\b', '(빼|넣|지우|줄이|삭제하|추가하)지 ?(마|말아)']
    - [8, '\b(how much|price|cost|fee)\b.*@place.*\b(tickets?|entry|admission)\b|\b(how much|price|cost|fee)\b.*\b(tickets?|entry|admission) (to|for) (the )?@place|@place (tickets?|entry|admission) (price|cost|fee)|\b(entrance|entry|admission) (fee|price)',
       '입장료|@place ?(입장권|티켓|표).{0,4}(얼마|가격)']
  get_entry_rules:
    - [7, '\b(visas?|visa-free|etias|ees|eta|schengen|passports?|immigration|customs|border|entry (rules?|requirements?|permit|conditions?|form)|travel authori[sz]ation|fingerprints?|biometric)\b',
       '비자|여권|입국|[솅쉥셍]겐|에티아스|이티아스|국경|여행 ?허가|세관|지문|체류 ?(가능|기간|허용)']
    - [4, '\b(documents?|paperwork|permits?)\b|\b(to|can (i|we)|koreans?) (enter|get into)\b|\b90 days|\bkorean (citizens?|nationals?)|allowed to (stay|enter)',
       '서류|90일|한국인.*(필요|들어|머물)|들어(가려면|갈 때).*(필요|신청)']
    - [6, '\bhow long\b.{0,12}\b(can|may)\b.*\bstay\b|\bapply for\b|\bneed\b.*\bto (go|travel) to (the )?(uk|europe|britain)',
       '가려면.*(신청|허가|등록)|(며칠|얼마나).{0,8}(머물|머무를|체류).{0,4}수|체류']
  compare_passes:
    - [7, '\b(eurail|interrail|eurorail|rail ?pass|swiss (travel )?pass|half.fare|global pass|pass(es)?\b(?! (through|by)))', '유레일|패스(?!트|하|해|할)|하프 ?페어|반액 ?카드|정기권']
    - [5, '\b(point.to.point|(single|individual|separate) (train )?(tickets?|fares?)|tickets? (separately|individually))', '구간권|구간 ?별|(개별|낱개|따로따로|따로) ?(로 )?(발권|구매|티켓|표|끊|사는)']
    - [-6, '\b(museum|city|boarding|roma|navigo) pass', '뮤지엄 ?패스|시티 ?패스']
    - [3, '\b(eurail|rail ?pass|swiss (travel )?pass|(a|the|global|flexi) pass)\b',
       '유레일|패스(?!트|하|해|할)']
    - [5, '\btickets as (we|i) go|\bpay as (we|you|i) go',
       '본전']
  list_next_bookings:
    - [4.5, '\b(book|booking|bookings|booked|unbooked|reserve|reserved|reservations?|pre-?book)\b', '예약|예매|발권|끊어야|잡아야']
    - [3, '\b(deadlines?|due(?! to)|sell out|sold out|sells out|overdue|urgent|to-?do|lock in|sort out|in advance|go on sale)\b|\bwhen\b.*\b(buy|purchase|get)\b.*\b(tickets?|flights?)|\b(buy|purchase)\b.*\b(next|first|now|early|yet)\b',
       '마감|매진|기한|데드라인|급한|언제.*(사야|사는|사면|살까|구매|끊|결제)|미리.*(사|해야|해 ?둬|준비)|(뭐|무엇|뭘) ?부터.*(사|준비|해야|결제)|해야 할 (일|것|게)']
    - [1, '\b(next|when|left|still|yet|first|already|remaining)\b', '다음|언제|남[은았]|아직|먼저|부터']
    - [4, '\b(checklist|outstanding|havent (we|i)\b|what(s| is) (left|next))|\bshould (i|we) (buy|get)\b.*\b(tickets?|flights?)|\b(buy|purchase)\b.*\b(tickets?|flights?)\b.*\b(now|yet|later|soon)|\bneed to (do|buy|arrange|prepare)\b.*\b(now|week|month|before|next)',
       '(지금|당장|이번 ?[주달]|출발 ?전).{0,12}(해야|사야|살까|사 ?둬|준비|할 ?일)|아직 ?안 ?(한|산|된)|체크리스트|[표권].{0,8}(사야|언제)']
  estimate_cost:
    - [4.5, '\b(costs?|budget|expenses?|expensive|pricey|prices?|afford|spend(ing)?\b(?!.*\b(nights?|days?|time|afternoon|morning|evening)\b)|money|krw|how much\b(?! (time|longer|walking|travel)))',
       '비용|예산|경비|견적|총액|금액|가격|돈|지출|비싸|비싼|비쌀|[숙교항][박통공][비료]|얼마(?!나)|얼마나 ?(들|드|나[와오올]|써|쓰|필요|잡|깨)|만 ?원']
    - [4, '\b(sav(e|ing|ings)\b(?!.*\btime)|cheaper|economi[sz]e|cut (down|back|costs?)|total\b(?!.*\b(time|hours?))|per person|ballpark|breakdown|damage)', '절약|아[끼낄껴]|절감|저렴하게|싸게|인당|다 합[치쳐해]|총 ?얼마']
    - [2, '\b(reduce|lower|cut|trim)\b.*\b(costs?|budget|price|spending)', '(비용|예산|경비|돈|지출|비).{0,6}(줄|낮)']
    - [4.5, '\b(million|\d+k?) won\b|\ball.in\b|\bless (pricey|expensive)|\bcheap(est)?\b.*\b(trip|make)|\bsplurg',
       '(많이|얼마) ?나가|\d ?(백|천)? ?만(으로|이면)|가성비 ?있게|부담']
    - [3, '<money>', '인당? ?\d{3}\b']
    - [7, '(<money>).*\b(enough|sufficient|doable|realistic|feasible|too (much|little|tight))\b|\b(enough|too little)\b.*(<money>)',
       '(<money>).*(충분|부족|모자[라랄]|적당|빠듯|무리|현실적)']
    - [6, '\bhow much\b.*\bsave', '얼마나? ?(아[껴끼낄]|절약)']
    - [5, '\b(budget|money)\b.*\b(enough|sufficient|realistic)|\benough money', '(예산|돈|경비).{0,8}(충분|부족|모자[라랄]|적당|빠듯)']
  check_pace:
    - [6, '\b(pace|pacing|rushed|rushing|hectic|exhausting|exhausted|tiring|tired|ambitious|realistic|doable|feasible|manageable|sensible|overkill|overdoing|cramming|crammed|burn(ed|t)? ?out|overpacked|overloaded|breathing room|downtime|worn out)\b|\btoo (much|many|fast|tight|packed|busy|short|long|slow|little|few|full|intense)\b',
       '빡빡|빡세|빡센|빡셀|빠듯|무리|타이트|강행군|페이스|힘들|힘든|피곤|지치|지칠|벅차|벅찰|버거|소화|체력|현실적|욕심|촉박|널널|루즈|너무 ?(많|짧|길|빠르|바쁘|바빠|자주|적|긴)']
    - [5.5, '\b(enough|sufficient)\b|\bhow many (nights|days)\b', '충분|부족|모자[라랄]|적당|적절|[몇며] ?[박칠].*(좋|필요|있어야)']
    - [3, '\b(schedule|itinerary|plan|trip|route)\b.*\b(ok|okay|reasonable|alright|balanced|tight|packed|make sense|look)\b|\breasonable\b|\b(review|check|evaluate)\b.*\b(schedule|itinerary|plan)',
       '(일정|스케줄|계획|속도).*(괜찮|어때|어떤 ?가|여유|봐 ?[줘주]|평가|점검|검토|가능)']
    - [4, '\b(cope|keep up|crazy|insane|intense|stressful|overwhelm\w*|time to (rest|relax|breathe)|rest days?|slow down|sane|too \w+ing|rush|moving around)\b|\b(\w+) (cities|countries|stops) in (\w+) (days|weeks)',
       '쉴 ?(틈|시간)|쉬는 ?(날|시간)|과[한해할]|잦|정신 ?없|감당|여유(가|는)? ?(있을|있나|없)|(\d+|[두세네]) ?(개 ?)?(도시|나라|개국|군데).*(괜찮|가능|될까|많)|바쁘|바쁠']
  reorder_route:
    - [6, '\b(re-?order|re-?arrange|reshuffle|re-?sequence|reverse|reversed|backwards|other way (a)?round|opposite direction|backtrack(ing)?|zig-?zag(ging)?|sequence|flip)\b|(?<!in )\border\b(?! (food|at|in a))|optimi[sz]e',
       '순서|역순|거꾸로|반대 ?(로|방향)|최적화|재배치|재배열|재정렬|순으로']
    - [5, '\b(swap|switch)\b.*@stop.*@stop|@stop (first|last)\b|@stop (before|after|ahead of) @stop|\b(start|begin|end|finish)(ing)?\b.{0,16}(in|with|from|at) @stop|@stop.{0,12}\b(the (end|start|beginning|front)|(first|last|final) stop)|\b(efficient|better|optimal|smarter|shorter) rout(e|ing)|\brout(e|ing)\b.*\b(efficient|optimal)|\b(less|reduce|minimi[sz]e|cut)\b.*\btravel(ling)? time',
       '@stop.{0,8}(먼저|맨 ?(앞|뒤|처음|끝)|마지막(으로|에| 도시)|처음(으로|에)|첫 ?(번째 )?도시|나중에|[앞뒤]으?로)|@stop(에서|부터|으?로)? ?(시작|끝[내나]|마무리|아웃|인\b)|@stop.*@stop.*(맞바|서로|자리|바꿔|바꾸)|(동선|루트|경로).*(효율|꼬|바꿔|바꾸|정리|개선|줄|최적|낫|비효율)|이동 ?시간.*(줄|최소)']
    - [-4, '<day>']
    - [7, '\b(arrange|sort)\b.*\b(cities|stops)|\b(fly|land)\w* in(to)? @stop.*\b(out|home)|@stop,? (then )?@stop,? (and )?then @stop|@stop,? then @stop|\bwhich (city|one) (should .{0,12})?first',
       '(동선|루트|경로).{0,8}(효율|최적|짧)|@stop ?(갔다가|다음에?|찍고) ?@stop.*(바꾸|바꿔|걸로)|어디.{0,3}먼저']
  change_nights:
    - [5, '(<count>|another|more|extra|fewer|less) (more |extra |fewer |less |additional )?(nights?|days?)\b.*@stop|@stop.*(<count>|another|more|extra) (more |extra |fewer |less )?(nights?|days)\b|\bnights\b.*@stop|@stop.*\bnights?\b.*\d',
       '@stop.*(\d+ ?박|하룻밤|이틀|사흘|나흘|(한|두|세|네) ?(밤|박)|숙박|박수)|(\d+ ?박|하룻밤|이틀|사흘).*@stop|@stop.*(<nights>)(만|를|을|씩| 정도)? ?(더|덜|늘|줄|추가|빼|연장|단축)|(<nights>) ?(더|덜).*@stop']
    - [4.5, '\b(extend|shorten|lengthen|prolong)\b|\b(stay|spend)\b.*\b(longer|shorter|more time|less time)|\b(longer|shorter|more time|less time)\b.*@stop|@stop.*\b(longer|shorter)\b|\b(extra|another|more|fewer|less) (nights?|day)\b|\b(nights?|day) (more|less|fewer)\b',
       '@stop.*(늘[려리릴]|줄[여이일]|연장|단축|더 ?(오래|길게|머물|머무|있|묵|자)|짧게|길게)|(박|숙박|밤).{0,6}(늘|줄|변경|바꿔|조정)']
    - [2, '\b(add|remove|drop|cut|take|move|give|make|change|reduce|set)\b.*\b(nights?|(<count>) days?)\b.*@stop', '(<nights>).{0,5}(추가|빼|옮)']
    - [-4, '@city']
    - [4, '@stop\W+(to |for )?\d+ (nights?|days?)|\bknock\b.*\bnight',
       '@stop.{0,5}(<nights>)(으?로|만)|@stop.*(좀|조금) ?더.*싶']
    - [-6, '\bnight ?trains?|\bovernight']
  remove_city:
    - [5.5, '\b(remove|drop|skip(ping)?|delete|cut|ditch|scrap|exclude|omit|cancel|axe|forget|lose|get rid of|leave out|take out|without|no more|scratch)\b.{0,25}(<town>)|(<town>).{0,25}\b(out|off|removed|dropped|anymore|any more|after all)\b(?! (to|from) @)|\b(dont|do not|no longer|not) (really )?(want|need|going|interested|feel|keen)\b.*@stop',
       '(<town>).{0,16}(빼|뺄|뺀|뺐|제외|삭제|지워|지우|없애|생략|건너 ?[뛰뛸]|스킵|취소|포기|제거|패스[하해할]|안 ?[가갈갔]|가지 ?(말|않)|가기 싫|그만)']
    - [3, '\b(remove|drop|skip|cut)\b.* (city|stop|destination)', '도시.{0,8}(빼|뺄|삭제|제외)']
    - [4, '\b(decided against|not (go|visit|bother|do)|bin|pass on|give up|miss out|dont (go|visit)|do without)\b.*@stop|@stop.*\b(bin|drop|skip|remove|cut|scrap|ditch) it',
       '@stop.{0,6}(없이|다음에 ?[가갈]|다음 ?기회|말자|필요 ?없|별로)']
    - [-3, '(<count>) (nights?|days?)\b', '<nights>']
  add_city:
    - [6, '\b(add|adding|include|including|insert|squeeze|fit|throw in|put|tack|append|slot|work in|incorporate|stop (in|at|by|over|off)|swing by|detour|stopover|pass through)\b.*@city|@city.{0,30}\b(too|as well|also|added|included|(in|on)?to (the|my|our) (trip|route|itinerary|plan))\b|\balso\b.*@city|\b(replace|swap)\b.*@city|@city instead',
       '@city.{0,22}(추가|넣|포함|끼워|끼우|껴|들르|들러|들렀|들를|들리|들릴|경유|거쳐|더해|붙여)|@city도 ?.{0,8}(가|갈|보고|방문)|대신 ?@city|빼고 ?@city']
    - [3.5, '\b(want|like|love|wanna|lets|could we|can we)\b.*\b(visit|go|see|stay|spend)\b.{0,18}@city|(<count>) (nights?|days?) in @city|@city for (<count>)|\b(add|include)\b.*\b(city|stop|destination)|\b(add|include) @stop',
       '@city.{0,12}(가고 ?싶|가 ?보고 ?싶|갈래|가자|방문)|@city.{0,6}(<nights>)|도시.{0,8}(추가|넣)|@stop(을|를|도)? ?(추가|넣)']
    - [4, '\b(room|time|space) for @city|@city.*(<count>) nights?|\b(extend|continue|go on|head)\b.*@city',
       '@city도|@city.{0,12}(있으면|갔다|가면|갈 ?수)']
  draft_day:
    - [5.5, '\b(plan|draft|schedule|organi[sz]e|fill|map out|lay out|put together|build|create|make|arrange|design|sketch|generate|redo|write|structure)\b.*(<day>|\b(a|one|my|our|the) (\w+ )?(day|morning|afternoon)\b)|(<day>|\b(one|1).day|\bday).{0,20}\b(plan|itinerary|schedule|timetable|route|course)\b|\b(plan|itinerary|schedule) for\b.*(<day>|<town>)|hour.by.hour|\bdraft\b|\b(plan|fill)\b.{0,12}@stop',
       '(일정|코스|계획|스케줄|동선|플랜|시간표|루트|하루|날).{0,14}(짜|짤|만들|세워|채워|구성|작성|잡아|설계|그려|계획해|뽑아)|초안|(하루|당일|반나절|원데이) ?(일정|코스|계획|플랜)|(<day>).{0,12}(일정|코스|계획|스케줄|플랜)|시간대별']
    - [3.5, '(<day>).*\b(do|empty|blank|spend|free|nothing)\b|\b(do|spend)\b.*(<day>)|\b(add|put)\b.*@place', '(<day>).*(뭐 ?[하할해]|비[어었]|보내)|@place.{0,12}(넣|추가)']
    - [1, '<day>']
    - [5, '\b(sort out|suggest|give me|need|want|help)\b.*\b(relaxed|easy|full|lazy|perfect|whole) day|\bnothing\b.*(<day>)']
  find_directions:
    - [5, '\bhow (do|can|should|would|will|to|does)\b.{0,12}\b(get|go|travel|reach|commute)\b|\b(way|ways|directions?|getting|travel(ling)?|route|connections?|options?) (up |down |back )?(from|to|between) (the )?(<name>|get|go|reach|travel|airport|station|city)|\bhow (long|far)\b.*\b(takes?|from|to|between|ride|journey)\b|\bget (from|to|there|around)\b|\bdirections\b',
       '어떻게 ?(가|갈|올라|이동|넘어|찾아|들어가|와|오)|가는 ?(법|방법|길|편|데|교통|기차|버스|열차|비행기)|가려면|이동 ?(방법|수단|시간|편|은|할|하)|교통편|교통 ?수단|얼마나 ?(걸|멀)|몇 ?(시간|분).{0,4}(걸|이|가)|소요|뭐 ?타|뭘 ?타|길 ?(찾|안내|좀)']
    - [3.5, '(<name>) ?(to|->|→|-|~) ?(the )?(<name>)|\bfrom\b.*(<name>|airport|station).*\bto\b|\bbetween (the )?(<name>)|\bto (the )?(<name>) from',
       '(<name>|공항|역)(에서|부터).{0,10}(<name>|공항|시내|역)(까지|으?로|에)?|(<name>)까지']
    - [2.5, '\b(trains?|bus|metro|subway|tram|ferry|fly|flying|walk|walkable|walking distance|transfer|transport|transit|airport|tgv|sleeper|direct|journey)\b', '기차|열차|버스|지하철|메트로|트램|페리|비행기|도보|걸어|환승|갈아|공항|직행|직통|대중교통|노선|거리(?<!볼거리)(?<!먹거리)(?<!길거리)(?<!놀거리)']
    - [1, '(<name>).*(<name>).*(how much|fare|cost|얼마|요금)|(how much|fare|cost).*(<name>).*(<name>)']
    - [4, '\b(trains?|bus|metro|subway|tram|ferry|line|flights?)\b.*\b(to|for|from) (the )?(<name>)|\b(cdg|fco|lhr|orly|heathrow|fiumicino)\b|\b(quickest|fastest|easiest) way',
       '(<name>).*(<name>).*(가까|멀어|먼가|몇 ?분)|샤를 ?드골|피우미치노|히드로']
  find_places:
    - [4, '\b(eat|eating|food|foodie|restaurants?|dinner|lunch|breakfast|brunch|cafes?|coffee|bakery|bakeries|desserts?|gelato|pizza|pasta|croissants?|fondue|tapas|bars?|pubs?|wine|beer|drinks?|hungry|dine|dining|bite|dish(es)?|cuisine|shops?|shopping|souvenirs?|markets?|museums?|galler(y|ies)|church(es)?|castles?|parks?|viewpoints?|views?|sunset|beach(es)?|hikes?|sights?|sightseeing|attractions?|landmarks?|highlights?|must.(sees?|dos?|visit)|hidden gems?|spots?|places?|things to|unmissable|photos?)\b',
       '맛집|먹|음식|식당|레스토랑|식사|밥|점심|저녁|브런치|카페|커피|빵|디저트|젤라[또토]|피자|파스타|퐁[듀뒤]|술집|와인|맥주|쇼핑|기념품|시장|백화점|박물관|미술관|성당|공원|전망|야경|뷰|노을|일몰|해변|명소|관광|볼 ?거리|놀 ?거리|즐길|볼 ?만|가 ?볼|갈 ?만|할 ?만|구경|랜드마크|핫플|스[팟폿]|사진|포토|필수 ?코스|유적|산책']
    - [3.5, '\bwhat\b.*\b(see|do|visit|try|miss)\b.*(<name>)|(<name>).*\bwhat\b.*\b(see|do|visit)\b|\bwhat\b.*\b(see|visit)\b|\bwhere\b.*\b(go|visit|take|buy)\b|\bworth (seeing|visiting|a visit|checking)|\b(famous|known) for|\b(not|shouldnt|cant) (to )?miss|\bcheck out|\b(near|around|close to) (the )?@place|\b(good|fun|best|interesting)\b.*\bin (<town>)',
       '뭐 ?(봐|보|볼|있|사)|뭘 ?(봐|보|볼|사)|(<name>).*(뭐 ?[하할해]|뭘 ?[하할해]|어디|유명|근처|주변|봐야|할 ?[거게것]|볼 ?[거게것]|좋은 ?[곳데])|어디 ?(가|갈)|놓치']
    - [1.5, '\b(recommend|recommendations?|suggest|suggestions?|ideas?)\b', '추천']
    - [1, '<name>']
    - [3, '\bwhat(s| is) open\b', '로맨틱|낭만|데이트|문 ?(여는|연) ?(곳|데)']
    - [3, '\b(rainy|activit(y|ies)|anything (cool|fun|good|nice)|where (to|can (i|we)) (get|find|have|try)|day trips?|nightlife|romantic|kids?)\b',
       '액티비티|체험|갈 ?(데|곳)|잘하는 ?(집|곳|데)|근교|당일치기|데이트|실내|놀 ?(곳|데)']
    - [2.5, '\brainy\b.*(<name>)',
       '(<name>).*비 ?오는 ?날']
