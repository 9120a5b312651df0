// Made by core/scripts/build-foods.ts from USDA SR28. Do not edit: see docs/foods.md.
export const NAME_ROWS: string = `0 guinness
0% greek yoghurt
0.25 burger pound
0.25 cheese pounder
0.25 chicken
0.25 meal pounder
0.25 pounder
0.5 0.5
0.5 0.5 coffee
0.5 a chicken
0.5 chicken
0.5 chicken nando
1 3 coffee
1 bread
1% fat milk
2 j o
2% milk
3 bean salad
3 omega
4 cheese pizza
5% beef mince
5% mince
7 up
70% chocolate dark
8 after
8 v
85% chocolate dark
99
99 cone
99 cream ice
99 flake
_alcohol beer
_alcohol lager
_alcohol stout
_bun burger patty
_dairy yoghurt
_dressing mixed salad
_dressing salad
_fat greek yoghurt
_fat milk
_fat yoghurt
_gluten bread
_gluten toast
_lactose milk
_meat piece
_milk coffee
_milk tea
_sugar bull red
_sugar can drink energy large
_sugar chewing gum
_sugar cola
_sugar cordial
_sugar drink energy
_sugar drink soft
_sugar flavoured water
_sugar squash
a bratwurst roll
a cup soup
a jack snack
acai
acai bowl
actimel
activia
acv
adana
adana kebab
aero
aero mint
agave
agave syrup
ahead
ahead bar go
ahi
ahi tuna
aioli
air chip fryer
air popcorn popped
alcopop
ale
ale diet ginger
ale ginger
ale pale
ale pie steak
ale real
alfalfa
alfredo
alfredo chicken
alfredo fettuccine
alfredo sauce
alkoholfrey
alkoholfrey bier
all bran
all breakfast day
all breakfast day sandwich
allsort
allsort liquorice
almond
almond butter
almond butter toast
almond chocolate covered
almond coffee milk
almond croissant
almond drink
almond flaked
almond flour
almond ground
almond latte
almond latte milk
almond milk
almond milk porridge
almond milk unsweetened
aloo
aloo bombay
aloo gobi
aloo saag
alpen
alpen bar
alpro
altbier
amaretto
american
american biscuit
american cheese
american pancake
americano
americano milk
americano white
amstel
anchovy
angel
angel cake
angel delight
angel slice
antipasti
aperol
aperol spritz
apfel
apfelkuchen
apfelmus
apfelsaft
apfelschorle
apfelsine
apfelstrudel
apfeltasche
apfelwein
apple
apple cake
apple cider
apple cider vinegar
apple crisp
apple crumble
apple dried ring
apple green
apple juice
apple pie
apple puree
apple raw
apple red
apple ring
apple sauce
apple spritzer
apple stewed
apple strudel
apple tango
apple tart
apple turnover
appletiser
apricot
apricot danish
apricot dried
arancini
arctic
arctic roll
arepa
arme
arme ritter
arrabbiata
arrabbiata penne
arroz
arroz con pollo
artichoke
artichoke heart
artoi
artoi stella
arugula
asian
asian dumpling
asparagus
asparagus soup
assam
aubergine
aubergine dip
aubergine parmigiana
aufschnitt
average
average filling sandwich
avocado
avocado salad
avocado smashed
avocado smashed sourdough
avocado toast
ayran
baba
baba ganoush
baby carrot
baby corn
baby jelly
baby potato
baby spinach
baby tomato
babybel
bacardi
bacardi coke
back
back bacon
back bacon rasher
backfisch
bacon
bacon baguette
bacon bap
bacon bap egg
bacon bap sausage
bacon barm
bacon barm egg
bacon boiled
bacon burger
bacon cabbage
bacon cabbage potato
bacon canadian
bacon cheese turnover
bacon cheeseburger
bacon cheeseburger double
bacon chicken sandwich
bacon cob
bacon cob egg
bacon crisp smoky
bacon crispy
bacon egg
bacon egg mcmuffin
bacon egg muffin
bacon egg roll
bacon egg roll sausage
bacon egg sandwich
bacon egg sandwich sausage
bacon fry
bacon joint
bacon lentil soup
bacon lettuce sandwich tomato
bacon medallion
bacon muffin
bacon omelette
bacon rasher
bacon rasher streaky
bacon roll
bacon roll sausage
bacon sandwich
bacon sandwich sausage
bacon streaky
bacon turkey
bag chip
bag soup
bag spice
bagel
bagel cheese cream
bagel cheese cream salmon
bagel chip
bagel cinnamon raisin
bagel everything
bagel lox
bagel salmon smoked
bagel sesame
baguette
baguette banh mi
baguette blt
baguette breakfast
baguette brie
baguette cheese
baguette cheese ham
baguette chicken
baguette egg
baguette filled
baguette garlic
baguette ham
baguette pizza
baguette sausage
baguette tuna
bailey
bake
bake bean sausage
bake broccoli
bake cheese onion
bake cheese potato
bake chicken
bake chicken pasta
bake pasta
bake pasta tuna
bake potato
bake steak
bake tuna
bake vegetable
baked bean
baked bean cheese potato
baked bean potato
baked bean toast
baked cheese potato
baked chicken
baked chip oven
baked crisp
baked egg
baked fish
baked mayonnaise potato tuna
baked oat
baked potato
baked potato tuna
baked salmon
baked ziti
bakewell
bakewell cherry
bakewell slice
bakewell tart
baklava
ball
ball chicken
ball chocolate malt
ball dough
ball energy
ball lindt
ball protein
ball rice
ball stuffing
ballygowan
balsamic
balsamic dressing
balsamic vinegar
balti
balti chicken
balti lamb
balti prawn
balti vegetable
bamboo
bamboo shoot
banana
banana bread
banana cake
banana chip
banana cream pie
banana milkshake
banana muffin
banana pancake
banana sandwich
banana smoothy
banane
bananen
banger
banger mashed
banh
banjo
banjo egg
banoffee
banoffee pie
bao
bao bun
bap
bap breakfast
bap cheese
bap egg
bap egg sausage
bap ham
bap sausage
bar breakfast
bar brunch
bar bubbly chocolate flaked or
bar cake
bar candy
bar caramel chocolate
bar cereal
bar cereal chocolate
bar cereal filled fruit
bar chewy
bar chocolate
bar chocolate coconut
bar chocolate cream filled
bar chocolate honeycomb
bar chocolate peanut
bar chocolate wafer
bar clif
bar club
bar cream ice
bar date
bar doom
bar eat natural
bar energy
bar fruit nut
bar fulfil
bar gold
bar granola
bar grenade
bar k special
bar kind
bar lion
bar mar
bar muesli
bar nakd
bar nut
bar oat
bar peanut
bar protein
bar quest
bar rocky
bar snack
bar trek
bara
bara brith
barbecue chicken
barbecue chicken pizza
barbecue chip
barbecue rib
barbecue sauce
barley
barley pearl
barm
barm cake
barm chip
barm egg sausage
barmbrack
barry
barry tea
basa
basil
basil pasta tomato
basil soup tomato
basmati
basmati rice
bass
bass sea
batch
batch bread
battenberg
batter
batter cod
batter fish
batter sausage
battered breaded fish or
battered chicken
battered chip cod
battered chip fish
battered cod
battered haddock
battered sausage
bauernfruhstuck
beamish
bean
bean beef black sauce
bean black
bean black chicken sauce
bean black eyed
bean black soup
bean borlotti
bean broad
bean burger
bean burrito
bean burrito cheese
bean butter
bean cannellini
bean cheese jacket potato
bean cheese melt sausage
bean chilli
bean chocolate
bean curd
bean edamame
bean fava
bean french
bean garbanzo
bean green
bean haricot
bean heinz
bean jacket potato
bean jelly
bean kidney
bean melt sausage
bean mixed
bean pinto
bean red
bean refried
bean rice
bean runner
bean salad
bean soup
bean soya
bean sprout
bean stew
bean string
bean toast
bean white
bear
bear gummy
bear pom
bearnaise
bechamel
beck
beef
beef bourguignon
beef braised
beef broth
beef burger
beef burrito
beef casserole
beef chilli
beef chilli crispy
beef chow mein
beef cooked lean mince
beef cooked mince
beef corn
beef corned
beef corned hash
beef corned pasty
beef corned sandwich
beef crisp onion
beef curry
beef deli
beef dinner roast
beef fried rice
beef fry stir
beef gravy
beef ground
beef ground lean
beef guinness stew
beef jerky
beef lasagne
beef lean mince
beef lean mince raw
beef madra
beef mince
beef mince raw
beef noodle
beef olive
beef patty
beef pie
beef raw
beef roast
beef roast sandwich
beef roast sliced
beef roulade
beef salad
beef salt
beef sandwich
beef sausage
beef soup vegetable
beef steak
beef stew
beef stroganoff
beef taco
beef wellington
beer
beer craft
beer dark
beer ginger
beer light
beer root
beer strong
beer wheat
beer zero
beeren
beet
beetroot
beetroot juice
beetroot soup
beilagensalat
belegte
belegte bread
belegte roll
belgian
belgian bun
belgian waffle
bell
bell pepper
belly
belly pork
belvita
belvita biscuit breakfast
ben
ben jerry
benedict
benedict egg
benny
benny egg
bergkase
berliner
berry
berry cream
berry frozen
berry goji
berry mixed
berry smoothy
berry yoghurt
bete
bete rote
beyond
beyond burger
bhaji
bhaji onion
bhuna
bhuna chicken
bhuna lamb
bhuna prawn
bibimbap
bienenstich
bier
bifi
bigo
biltong
bircher
bircher muesli
birne
birnen
birra
birra moretti
birthday
birthday cake
biryani
biryani chicken
biryani lamb
biryani vegetable
biscoff
biscotti
biscuit
biscuit bourbon
biscuit breakfast
biscuit breakfast sandwich
biscuit butter
biscuit buttermilk
biscuit cheese
biscuit chocolate
biscuit chocolate sandwich
biscuit club
biscuit cream
biscuit digestive
biscuit ginger
biscuit gravy
biscuit malted milk
biscuit mary
biscuit milk wheat
biscuit oat
biscuit penguin
biscuit plain
biscuit rich tea
biscuit sausage
biscuit shortbread
biscuit wafer
biscuit water
biscuit wheat
bismarck
bismarck herring
bisque
bisque lobster
bisto
bite cheese
bite chicken
bite egg
bitter
bitter lemon
bitter shandy
blaa
black bread
black cider
black coffee
black coffee sugar
black eyed pea
black forest gateau
black forest ham
black long
black olive
black pepper
black pudding
black pudding white
black tea
blackberry
blackcurrant
blackcurrant juice
blackcurrant squash
blanc
blanc sauvignon
blanket
blanket pig
blaubeeren
bleu
bleu cordon
blini
blondy
blood
blood orange
blood sausage
bloody
bloody mary
bloomer
blt
blt sandwich
blue
blue cheese
blue cheese dip
blue cheese dressing
blue riband
blueberry
blueberry muffin
blueberry pancake
blueberry pie
blueberry yoghurt
blumenkohl
blutwurst
bmt
bmt italian
board
board cheese
boba
bock
bockwurst
bohnen
boiled carrot
boiled egg
boiled egg hard
boiled egg salad
boiled egg soft
boiled egg soldier
boiled potato
boiled rice
boiled sweet
boiled vegetable
bok
bok choy
bologna
bologna sandwich
bolognese
bolognese pasta
bolognese sauce
bolognese spaghetti
bombay
bombay mix
bombay potato
bonbon
bone
bone broth
bone steak t
boost
borek
borlotti
borscht
bottle cola
bottled
bottled water
bouillon
bounty
bourbon
bourbon chocolate
bourbon cream
bourbon whisky
bourguignon
bournville
boursin
bovril
bowl buddha
bowl burrito
bowl burrito chicken
bowl cereal
bowl chicken rice
bowl chipotle
bowl fruit
bowl grain
bowl poke
bowl smoothy
bowl teriyaki
box chilli salt
box kebab
box munchy
box snack
box spice
boxty
brack
brack tea
braeburn
braised cabbage red
bran
bran cereal
bran flake
bran muffin
bran oat
bran raisin
bran sultana
brandy
brandy coke
branston
branston pickle
brat
bratensosse
brathahnchen
bratkartoffeln
bratwurst
bratwurst roll
bratwurste
brava
brava patata
brazil
brazil nut
bread
bread brown
bread brown irish
bread brown soda
bread bun
bread butter
bread butter pudding
bread buttered
bread cake
bread cheese
bread cold cut
bread courgette
bread crusty
bread dumpling or suet
bread eggy
bread french
bread french pizza
bread fried
bread fruit
bread garlic
bread garlic naan
bread garlic pizza
bread granary
bread italian
bread jam
bread lentil
bread malt
bread marmelade
bread multigrain
bread naan
bread nut
bread pitta
bread potato
bread pudding
bread pumpkin
bread raisin
bread roll
bread rye
bread sauce
bread seeded
bread sliced
bread soda
bread sourdough
bread spelt
bread tiger
bread turkish
bread wheaten
bread white
bread wholemeal
bread wurst
breadcrumb
breaded chicken
breaded chicken fillet
breaded cod
breaded cutlet
breaded fish
breaded haddock
breaded prawn
breadstick
breakaway
breakfast burrito
breakfast cereal
breakfast cooked
breakfast egg muffin
breakfast english
breakfast english full
breakfast english tea
breakfast fried
breakfast full
breakfast full irish
breakfast full scottish
breakfast irish
breakfast large
breakfast muffin
breakfast muffin sausage
breakfast roll
breakfast sandwich
breakfast sausage
breakfast smoothy
breakfast taco
breakfast vegetarian
breakfast wrap
bream
bream sea
breast
breast chicken
breast chicken cooked
breast chicken fillet
breast chicken raw
breast duck
breast turkey
brek
brek ready
brew
brew cold
breze
brezel
brezeln
brezn
bridy
brie
brie cheese
brie sandwich
brine
brine tuna
brioche
brioche bun
brioche roll
brisket
brith
broad
broccoli
broccoli cheddar soup
broccoli quiche
broccoli soup
broccoli soup stilton
broccolini
brokkoli
broth
broth chicken
broth chicken soup
broth scotch
broth vegetable
brotzeit
brown butter toast
brown buttered toast
brown cooked rice
brown hash
brown pasta
brown rice
brown roll
brown sauce
brown sugar
brown toast
browny
browny chocolate
bru
bru diet irn
bru irn
bruhe
brulee
brulee creme
bruschetta
brussel
brussel sprout
bubble
bubble squeak
bubble tea
bubbly
buckwheat
buckwheat noodle
bud
bud light
buddha
budweiser
bueno
bueno kinder
buffalo
buffalo wing
buffet
builder
builder tea
bulette
buletten
bulgogi
bulgur
bulgur salad
bulgur wheat
bull
bull red
bull red vodka
bulletproof
bulletproof coffee
bulmer
bun
bun burger
bun chelsea
bun cinnamon
bun cream
bun cross hot
bun currant
bun dog hot
bun iced
bun krispy rice
bun pork
bun rock
bun steamed
bun sweet
bunless
bunless burger
burdock
burdock dandelion
burek
burger
burger cheese
burger chicken
burger chicken fillet
burger chicken grilled
burger child meal
burger chip
burger double
burger fish
burger fry
burger halloumi
burger impossible
burger king whopper
burger large macaroni
burger meal
burger mushroom
burger patty
burger plant
burger salmon
burger sauce
burger turkey
burger vegan
burger vegetable
burger vegetarian
burger zinger
burrata
burrito
burrito chicken
burrito vegetable
butter
butter cashew
butter chicken
butter clarified
butter coffee
butter cooky peanut
butter croissant
butter crunchy peanut
butter cup peanut
butter granary toast
butter jam toast
butter jelly peanut sandwich
butter light
butter marmalade toast
butter nut
butter peanut
butter peanut sandwich
butter peanut smooth
butter peanut toast
butter pie
butter pretzel
butter seed
butter seed sunflower
butter toast
butter toast wholemeal
butterbrezel
butterbrot
buttercream
buttered popcorn
buttered toast
buttered toast wholemeal
butterkase
butterkek
buttermilk
butternut
butternut soup squash
butternut squash
buttery
buttery cracker
button
button chocolate
button mushroom
cabbage
cabbage chinese
cabbage cooked
cabbage raw
cabbage red
cabbage roll
cabbage savoy
cabbage soup
cabbage stuffed
cabbage white
cabernet
cabernet sauvignon
cacao
cacao nib
cacciatore
cacciatore chicken
cacik
cadbury
caesar
caesar chicken salad
caesar chicken wrap
caesar dressing
caesar salad
cafe lait
caffe
caffe latte
caffe mocha
caipirinha
cajun chicken
cake
cake carrot
cake chocolate
cake chocolate fudge
cake christma
cake coffee
cake coffee walnut
cake corn
cake cornflake
cake crab
cake cream
cake crumb
cake drizzle lemon
cake eccle
cake fairy
cake fish
cake fruit
cake ginger
cake iced
cake jaffa
cake krispy rice
cake lemon
cake madeira
cake marble
cake plum
cake potato
cake pound
cake red velvet
cake rice
cake rock
cake sponge
cake sponge victoria
cake vanilla
cake welsh
calamari
calamari ring
california
california roll
calippo
calzone
camembert
camembert cheese
camomile
camomile tea
can drink energy large
canadian
canderel
candy
candy hard
canned cocktail fruit
canned coconut milk
canned fruit
canned oil tuna
canned peach
canned salmon
canned spaghetti
canned tomato
canned tuna water
cannellini
cannelloni
canola
canola oil
cantaloupe
caper
cappuccino
cappuccino coffee
cappuccino milk oat
cappuccino oat
cappuccino skinny
caprese
caprese sandwich
capri
capri sun
capsicum
captain
captain morgan
caramel
caramel creme
caramel dairy milk
caramel digestive
caramel galaxy
caramel latte
caramel macchiato
caramel popcorn
caramel sauce
caramel shortbread
caramel slice
caramel square
caramel wafer
caramelised
caramelised onion
carbonara
carbonara chicken
carbonara pasta
carbonara spaghetti
carbonated
carbonated water
carling
carlsberg
carne
carne chilli con
carne chilli con rice
carne chilli sin
carnita
carp
carrot
carrot cooked
carrot coriander soup
carrot juice
carrot mashed parsnip
carrot mashed swede
carrot pea
carrot raw
carrot roast
carrot soup
carrot stick
carvery
carvery dinner
carvery lunch
cashew
cashew chicken
cashew chicken nut
cashew milk
cashew nut
cassava
casserole
casserole chicken
casserole sausage
casserole tuna
casserole vegetable
cassoulet
catfish
cathedral
cathedral city
cauliflower
cauliflower cheese
cauliflower rice
cauliflower soup
cava
cavolo
cavolo nero
celebration
celeriac
celery
celery juice
celery stick
cereal
cereal chocolate
cereal crisped rice
cereal hoop
cereal milk
cereal sugary
cevapcici
ceviche
chai
chai latte
chai masala
chai tea
challah
chamomile
chamomile tea
champ
champagne
champignon
chana
chana masala
chapati
char
char pork siu
charcutery
chard
chard swiss
chardonnay
chasseur
chasseur chicken
cheddar
cheddar cheese
cheddar cracker
cheddar light
cheddar mature
cheddar mini
cheddar sandwich
cheerio
cheerio honey nut
cheese
cheese cheshire
cheese chip
cheese chip curry
cheese chip garlic
cheese cottage
cheese cracker
cheese cream
cheese cream light
cheese crisp onion
cheese croissant
cheese croissant ham
cheese curd
cheese dip
cheese egg sandwich
cheese feta
cheese flan
cheese fondue
cheese goat
cheese goat salad
cheese grated
cheese grilled
cheese grilled sandwich
cheese grilling
cheese ham jambon
cheese ham omelette
cheese ham panini
cheese ham pastry
cheese ham roll
cheese ham sandwich
cheese ham sandwich toasted
cheese ham toasty
cheese ham wrap
cheese hard
cheese jack pepper
cheese jacket potato
cheese lancashire
cheese light
cheese macaroni
cheese mini
cheese mozzarella
cheese naan
cheese nacho
cheese omelette
cheese onion pasty
cheese onion pie
cheese onion roll
cheese onion sandwich
cheese onion slice
cheese onion tayto
cheese onion toasty
cheese onion walker
cheese open sandwich
cheese panini
cheese parmesan
cheese pasta
cheese pasty
cheese philly steak
cheese pickle sandwich
cheese pie
cheese pie potato
cheese pizza
cheese pizza tomato
cheese ploughman sandwich
cheese processed slice
cheese puff
cheese quesadilla
cheese raclette
cheese roll
cheese salad
cheese salad sandwich
cheese sandwich
cheese sandwich toasted
cheese sandwich tomato
cheese sandwich turkey
cheese sauce
cheese scone
cheese sheep
cheese slice
cheese soft
cheese spatzle
cheese spread
cheese steak sub
cheese stick
cheese straw
cheese string
cheese swiss
cheese toast
cheese toasty
cheese toasty tomato
cheese triangle
cheese twist
cheese wrap
cheeseburger
cheeseburger double
cheesecake
cheesecake strawberry
cheesesteak
cheesesteak philly
cheestring
cheesy
cheesy chip
cheesy fry
cheesy mashed
cheesy pasta
cheeto
cheez
cheez it
chef
chef salad
chelsea
cherry
cherry cola
cherry juice
cherry max pepsi
cherry pie
cherry tomato
cherry yoghurt
cheshire
chestnut
chestnut mushroom
chestnut roast
chestnut water
chevre
chew
chew fruit
chewing
chewing gum
chewy
chewy sweet
chia
chia pudding
chia pudding seed
chia seed
chicken
chicken chilli salt
chicken chilli sweet wrap
chicken chinese
chicken chinese curry
chicken chip
chicken chop suey
chicken chow mein
chicken coronation
chicken coronation sandwich
chicken cream sauce
chicken cream soup
chicken creamy
chicken crispy
chicken crispy sandwich
chicken crispy wrap
chicken curry
chicken curry green
chicken curry green thai
chicken curry katsu
chicken curry korma
chicken curry red
chicken curry red thai
chicken curry rice
chicken curry thai
chicken curry tikka
chicken cutlet
chicken deli
chicken dhansak
chicken dinner
chicken dinner roast
chicken dipper
chicken doner
chicken doner kebab
chicken doner wrap
chicken dopiaza
chicken drumstick
chicken dumpling
chicken enchilada
chicken escalope
chicken fajita
chicken fajita wrap
chicken fillet
chicken fillet roll
chicken finger
chicken fricassee
chicken fried
chicken fried rice
chicken fried southern
chicken fried southern wrap
chicken fried steak
chicken fry stir
chicken general tso
chicken goujon
chicken gravy
chicken grilled
chicken grilled salad
chicken hunter
chicken jalfrezi
chicken jerk
chicken josh rogan
chicken katsu
chicken kebab
chicken kebab shish
chicken kiev
chicken korma
chicken kung pao
chicken kyiv
chicken leek pie
chicken leg
chicken lemon
chicken liver
chicken madra
chicken masala tikka
chicken mayonnaise
chicken mayonnaise sandwich
chicken mcnugget
chicken mince
chicken mushroom noodle pot
chicken mushroom pie
chicken mushroom slice
chicken nando
chicken noodle
chicken noodle soup
chicken nugget
chicken or sausage turkey
chicken orange
chicken pakora
chicken panini
chicken parmesan
chicken parmigiana
chicken pasta
chicken pasta pesto
chicken pasta salad
chicken pasty
chicken pathia
chicken pepper salt
chicken peri peri
chicken pie
chicken pie pot
chicken piece
chicken piri piri
chicken pizza
chicken popcorn
chicken quesadilla
chicken raw thigh
chicken rice
chicken rice soup
chicken rice teriyaki
chicken rice vegetable
chicken risotto
chicken roast
chicken roast skin
chicken roll
chicken rotissery
chicken royale
chicken saag
chicken salad
chicken salad sandwich
chicken salad wrap
chicken samosa
chicken sandwich
chicken sandwich stuffing
chicken sandwich tikka
chicken satay
chicken sausage
chicken schnitzel
chicken select
chicken sesame
chicken shawarma
chicken shish
chicken skewer
chicken slice
chicken sliced
chicken soup
chicken soup sweetcorn
chicken soup vegetable
chicken sour sweet
chicken stew
chicken strip
chicken sub
chicken sub teriyaki
chicken subway teriyaki
chicken supreme
chicken szechuan
chicken taco
chicken tagine
chicken tandoori
chicken tender
chicken teriyaki
chicken thigh
chicken tikka
chicken tikka wrap
chicken traybake
chicken vegan
chicken vegetable
chicken vindaloo
chicken whole
chicken wing
chicken wrap
chickpea
chickpea curry
chickpea roast
chickpea salad
chickpea stew
chicory
child
chilli
chilli crisp sweet
chilli dog
chilli nacho
chilli pepper
chilli rice
chilli sauce
chilli sauce sweet
chilli turkey
chilli vegetable
chilli vegetarian
chinese takeaway
chip
chip chip shop
chip chipper
chip chippy
chip chocolate
chip chocolate cooky
chip chocolate muffin
chip chunky
chip cod
chip corn
chip cream onion sour
chip curry
chip curry sauce
chip currywurst
chip cut thick
chip dip
chip dip tortilla
chip doner meat
chip egg
chip egg gammon
chip egg ham
chip fish
chip french fry
chip gravy
chip guacamole
chip haddock
chip kale
chip kebab meat
chip kettle
chip nacho
chip oven
chip paprika
chip pepper salt
chip peri peri
chip pie
chip pitta
chip plantain
chip potato
chip potato sweet
chip roll
chip salsa
chip salt vinegar
chip sandwich
chip sausage
chip schnitzel
chip serving
chip steak
chip taco
chip tortilla
chipolata
chipotle
chipper
chive
chocolat
chocolat pain
chocolate
chocolate cooky
chocolate cream ice
chocolate croissant
chocolate dark
chocolate dark digestive
chocolate dessert
chocolate digestive
chocolate digestive milk
chocolate double muffin
chocolate doughnut
chocolate drinking
chocolate eclair
chocolate egg
chocolate egg fondant
chocolate finger
chocolate frog
chocolate fruit nut
chocolate hazelnut
chocolate hobnob
chocolate hot
chocolate hot instant
chocolate hot machine vending
chocolate hot milk
chocolate hot water
chocolate ice
chocolate kinder
chocolate milk
chocolate milkshake
chocolate mint
chocolate mousse
chocolate muffin
chocolate nut
chocolate orange
chocolate peanut
chocolate plain
chocolate protein shake
chocolate pudding
chocolate raisin
chocolate sandwich spread
chocolate sauce
chocolate shake
chocolate spread
chocolate spread toast
chocolate syrup
chocolate twist
chocolate white
chocolates
chocolates filled
chocolates rose
choi
choi pak
chop
chop lamb
chop loin pork
chop pork
chop pork raw
chopped fruit
chopped tomato
chorizo
chorizo sausage
chow
chow mein
chow mein prawn
chow mein special
chow mein vegetable
chowder
chowder clam
chowder corn
chowder seafood
choy
christma
christma dinner
christma pudding
chunk pineapple
chunk tuna
chunky kat kit
chunky kitkat
churro
chutney
chutney mango
chutney onion
chutney or pickle
ciabatta
cider
cider hard
cider vinegar
cilantro
cinnamon
cinnamon roll
cinnamon swirl
city
clam
clarified
clementine
clif
clotted
clotted cream
clotted cream jam scone
cloudy
cloudy lemonade
clove
clove garlic
club
club lemon
club mate
club orange
club sandwich
club soda
cluster
cluster oat
cob
cob corn
cob sausage
cobb
cobb salad
cobbler
coca
coca cola
cockle
cocktail
cocktail crisp prawn
cocktail fruit
cocktail prawn
cocktail prawn walker
cocktail sausage
coco
coco pop
cocoa
cocoa powder
coconut
coconut cream
coconut curry
coconut desiccated
coconut drink milk
coconut flake
coconut latte
coconut milk
coconut oil
coconut rice
coconut water
coconut yoghurt
cod
cod fish
cod fish white
cod fishcake
cod liver oil
cod loin
cod raw
coddle
coddle dublin
coffee
coffee cream
coffee creamer
coffee decaf
coffee drip
coffee filter
coffee iced
coffee instant
coffee instant milk
coffee latte
coffee machine vending
coffee mate
coffee milk
coffee milk oat
coffee milk plant
coffee milk soya
coffee milk sugar
coffee milky
coffee mocha
coffee schwarzer
coffee sugar
coffee sugar white
coffee turkish
coffee white
coffee whitener
cognac
coke
coke daniel jack
coke diet
coke diet rum
coke diet vodka
coke diet whisky
coke jack
coke jd
coke rum
coke vodka
coke whisky
coke zero
cola
cola diet
cola light
cola orange
cola spirit
cola zero
colada
colada pina
colby
colcannon
cold cut
cold cut sub
cold meat platter
coleslaw
coley
collagen
collagen powder
collard
collard green
comfort
comfort southern
compote
compote fruit
comte
con
condensed
condensed milk
cone
cone cream ice
cone cream ice wrapped
cooked green
cooked ham
cooked lamb mince
cooked mince pork
cooked mince turkey
cooked noodle
cooked noodle rice
cooked onion
cooked pasta
cooked pasta wholemeal
cooked rice
cooked rice white
cooked spinach
cooking
cooking oil
cooky
cooky cream dough ice
cooky oatmeal
cooky oatmeal raisin
cooky oreo
cooky sugar
coor
coor light
coq
coq vin
cordial
cordial elderflower
cordial lime
cordon
coriander
corn
corn dog
corn flake
corn fritter
corn kettle
corn tortilla
cornbread
corned
corner
corner muller
cornetto
cornflake
cornflake crunchy nut
cornichon
cornish
cornish pasty
corny
corona
coronation
cortado
cos
cosmopolitan
cotta
cotta panna
cottage
cottage pie
cough
cough drop
cough sweet
courgette
courgette fritter
courgette noodle
courgetti
couscous
couscous salad
covered
cow
cow laughing
crab
crab leg
crab meat
crab stick
cracker
cracker cream
cracker goldfish
cracker graham
cracker prawn
cracker rice
cracker ritz
cracker rye
cracker seeded
cracker wholemeal
crackling
craisin
cranberry
cranberry dried
cranberry juice
cranberry sauce
cranberry vodka
cream
cream crisp onion sour
cream custard
cream dip sour
cream double
cream doughnut
cream egg
cream full milk
cream heavy
cream ice
cream ice luxury
cream ice sandwich
cream ice strawberry
cream ice sundae
cream ice vanilla
cream irish
cream jam scone
cream light
cream liqueur
cream mushroom soup
cream pasta sauce
cream pouring
cream puff
cream salad
cream sauce
cream single
cream slice
cream soda
cream soup tomato
cream sour
cream soured
cream spray
cream squirty
cream strawberry
cream tea
cream wheat
cream whipped
cream whipping
creamed potato
creamed spinach
creamer
creamy dressing
creamy pasta
creme
creme egg
creme fraiche
crepe
cress
cress egg sandwich
crisp
crisp deal drink meal sandwich
crisp deal meal
crisp flavoured
crisp king
crisp lentil
crisp ready salted
crisp salt vinegar
crisp sandwich
crisp stacked
crisp tayto
crisp toffee
crisp vegetable
crispbread
crisped
crispy duck
crispy rice
croissant
croque
croque monsieur
croquette
croquette potato
cross
crouton
crudite
crumb
crumble
crumble fruit
crumble rhubarb
crumpet
crunchy
crunchy muesli
crunchy nut
crust
crust pie
crust pizza stuffed
crust pizza thin
crusty roll
cube ice
cucumber
cucumber pickled
cucumber salad
cucumber salad tomato
cucumber sandwich
cucumber sandwich tuna
cucumber water
cullen
cullen skink
cumberland
cumberland sausage
cup fruit
cup noodle
cup soup
cupcake
cupcake red velvet
cuppa
cuppa soup
cuppa tea
curd
curd lemon
cured
cured ham
curly
curly fry
curly wurly
currant
curry
curry fish
curry goat
curry green
curry green thai
curry katsu
curry king prawn
curry lamb
curry lentil
curry massaman
curry paneer
curry potato sweet
curry prawn
curry red
curry red thai
curry rice
curry sauce
curry sausage
curry thai
curry tofu
curry vegetable
currywurst
currywurst pomme
custard
custard doughnut
custard egg
custard slice
custard tart
cut
cut oat steel
cutlet
cutlet lamb
daim
daiquiri
dairy
dairy milk
dairylea
dairylea triangle
dal
dal lentil
dal tarka
dandelion
daniel
daniel jack
danish
danish maple pecan
danish pastry
danish pecan
dark lindt
date
date medjool
dauphinoise
dauphinoise potato
day
daz
daz haagen
deal
deal drink meal
deal meal
deal meal sandwich
decaf
decaf tea
decker
decker double
deli meat
deli turkey
delight
delight turkish
demerara
desiccated
desperado
dessert
dessert gelatin
dessert wine
devilled
devilled egg
dew
dew mountain
dhansak
dick
dick spotted
diet dr pepper
diet drink energy
diet drink fizzy
diet drink sport
diet lemonade
diet mixer spirit
diet orangeade
diet pepsi
diet soda
diet squash
diet tonic water
diet yoghurt
digestive
dijon
dijon mustard
dill
dill pickle
diluted
diluted orange
diluted squash
diluting
diluting juice
dim
dim sum
dinner frozen
dinner ham turkey
dinner lamb roast
dinner pork roast
dinner roast
dinner roast turkey
dinner roll
dinner sunday
dinner turkey
dinner tv
dip
dip garlic
dip onion
dip yoghurt
dipper
dippy
dippy egg
disco
dodger
dodger jammy
dog
dog hot
dog hot sausage
dolma
dolmade
domino
domino pizza
doner
doner durum
doner kebab
doner kebab lamb
doner lamb
doner meat
doner wrap
donerteller
doom
dopiaza
dorito
dory
dory hunky
dosa
double gloucester
dough
doughnut
doughnut glazed
doughnut jam
doughnut jelly
doughnut ring
doughnut sugar
dr
dr pepper
dragon
dragon fruit
dressing
dressing french
dressing honey mustard
dressing island thousand
dressing italian
dressing light
dressing ranch
dressing salad
dressing salad side
dressing yoghurt
dried fig
dried fruit
dried fruit mixed
dried mango
dried plum
dried sun tomato
drifter
drink
drink electrolyte
drink energy
drink fizzy
drink fruit
drink isotonic
drink juice
drink malt
drink malted milk
drink oat
drink probiotic
drink protein
drink soft
drink soya
drink sport
drink yoghurt
drinking yoghurt
drip
dripping
drizzle lemon
drop
drumstick
dry oat
dry pasta
dry peanut roast
dry rice
dry toast
dry white wine
dublin
duck
duck hoisin wrap
duck pancake
duck peking
duck roast
duck roll spring
duck wrap
dumpling
dumpling pork
dumpling potato
duplo
durum
earl
earl grey
earl grey tea
easter
easter egg
easy
easy egg over
easy peeler
eccle
eclair
edam
edamame
edamer
egg
egg florentine
egg fried
egg fried rice
egg fried sandwich
egg fried toast
egg kinder
egg mayonnaise
egg mayonnaise sandwich
egg mcmuffin
egg mcmuffin sausage
egg mini
egg muffin
egg muffin sausage
egg noodle
egg omelette
egg omelette white
egg poached
egg poached toast
egg raw
egg roll
egg roll sausage
egg royale
egg salad
egg salad sandwich
egg sandwich
egg sandwich sausage
egg scotch
egg scrambled
egg scrambled toast
egg toast
egg white
egg wrap
egg yolk
eggnog
eggy
ei
ei gekochte
eier
eier gekochte
eierkuchen
eiersalat
eintopf
eis
eisbein
eiskaffee
eistee
eiweissriegel
elderflower
electrolyte
emmental
emmentaler
empanada
enchilada
endive
energy
energy lucozade
energy monster
english full
english muffin
ente
entrecote
erbsen
erbseneintopf
erbsensuppe
erdbeeren
erdbeerjoghurt
erdbeerkuchen
erdnusse
escalope
espanola
espanola tortilla
espresso
espresso macchiato
eton
eton mess
evaporated
evaporated milk
everything
evian
evoo
ew
ew pad see
expresso
extra mint strong
extra oil olive virgin
extract
extract toast yeast
extract yeast
eye
eye rib steak
eyed
face
face smiley
fage
faggot
fairy
fajita
fajita steak
falafel
falafel pitta
falafel sandwich
falafel wrap
fancy
fancy french
fanta
fanta lemon
fanta orange
fanta zero
farl
farl potato
farl soda
farro
fashioned
fashioned old
fava
feast
feast meat
feast meat pizza
fennel
ferrero
ferrero rocher
feta
feta pastry spinach
feta salad
fettuccine
fibre
fibre fruit
fig
fig newton
fig roll
filled pasta
filled roll
fillet fish
fillet fish o
fillet pork
fillet quorn
fillet salmon
fillet steak
filling
filous
filous petit
filter
filterkaffee
finger
finger fish
finger fish sandwich
finger iced
finger roll
finger shortbread
fisch
fischbrotchen
fischstabchen
fish
fish fried
fish goujon
fish grilled
fish oil
fish pie
fish potato
fish raw
fish sandwich
fish soup
fish stick
fish supper
fish taco
fish tuna
fish white
fishcake
fishcake salmon
fisherman
fisherman friend
fizzy lemonade
fizzy orange
fizzy water
fladenbrot
flake
flake frosted
flake rice wheat
flake yeast
flaked
flambee
flambee tarte
flammkuchen
flan
flapjack
flat
flat milk oat white
flat oat white
flat skinny white
flat white
flatbread
flavoured milk
flavoured water
flax
flax seed
flaxseed
flaxseed ground
fleischkase
fleischkasebrotchen
fleischpflanzerl
fleischsalat
fleischwurst
flip
flora
florentine
flounder
flour
flour tortilla
flour wheat
focaccia
fondant
fondue
footlong
footlong subway
for pasta sauce tomato
forelle
forest
forest fruit
formaggi
formaggi quattro
foster
frai
frai fromage
fraiche
frangipane
frankfurter
franzbrotchen
frappe
frappuccino
frazzle
freddo
french fry
french onion soup
french stick
french toast
fresh fruit
fresh herb
fricassee
fried mushroom
fried noodle stir
fried noodle vegetable
fried onion
fried pepper
fried plantain
fried pork rice
fried potato
fried prawn
fried prawn rice
fried rice
fried rice singapore
fried rice special
fried rice vegetable
fried slice
fried stir vegetable
fried tofu
fried tomato
friend
frijj
frikadelle
frikadellen
frischkase
frite
frite pomme
frite steak
frittata
fritter
fritter potato
fritter vegetable
frog
fromage
froot
froot loop
frosted
frosting
frosty
froyo
frozen pizza
frozen vegetable
frozen yoghurt
frube
fruchtetee
fruchtjoghurt
fruhlingsrolle
fruit
fruit greek yoghurt
fruit gum
fruit juice
fruit juice mixed
fruit kiwi
fruit leather
fruit mix nut
fruit mixed
fruit nut
fruit passion
fruit pastille
fruit pie
fruit porridge
fruit pot
fruit punch
fruit quark
fruit roll
fruit salad
fruit scone
fruit sharon
fruit shoot
fruit smoothy
fruit snack
fruit summer
fruit tart
fruit tea
fruit yoghurt
fry
fry halloumi
fry home
fry loaded
fry mcdonald
fry oven
fry pork stir
fry potato sweet
fry prawn stir
fry scampi
fry skinny
fry stir
fry stir tofu
fry stir vegetable
fry taco
fry ulster
fry up
fry up vegetarian
fryer
fudge
fulfil
full irish
full scottish
funghi
funghi pizza
fusilli
g t
gala
galaxy
galaxy ripple
galia
galia melon
gallo
gallo pico
game
gammon
gammon steak
gan
ganoush
garbanzo
garden
garden pea
garden salad
garibaldi
garlic
garlic kiev
garlic knot
garlic mayonnaise
garlic mushroom
garlic naan
garlic prawn
garlic sauce
garnelen
gateau
gatorade
gazpacho
gebratene
gebratene nudeln
gefullte
gefullte paprika
gekochte
gelatin
gelato
gem
gem midget
gem small
gemischter
gemischter salat
gemuse
gemusesuppe
general
germ
germ wheat
german sausage
geschnetzelte
gewurzgurke
ghee
gherkin
gin
gin lemonade
gin slimline
gin slimline tonic
gin tonic
ginger
ginger lemon tea
ginger nut
ginger shot
ginger tea
ginger whisky
gingerbread
gingerbread man
gingersnap
ginster
glass noodle
glass red
glass white
gloucester
gluhwein
gnocchi
goat
goat milk
gobi
goji
golabki
gold
golden
golden porridge syrup
golden syrup
goldfish
goose
goose roast
gooseberry
goreng
goreng nasi
gorgonzola
gouda
goujon
goulash
goulash soup
graham
grain
grain long rice
grain nutri
grana
grana padano
granary toast
granny
granny smith
granola
granola pot
granola yoghurt
grape
grape green
grape juice
grape red
grapefruit
grapefruit juice
grappa
gratin
gratin potato
gratin vegetable
graubrot
gravlax
gravy
gravy onion
greek honey yoghurt
greek salad
greek style yoghurt
greek yoghurt
green
green juice
green lentil
green mixed
green olive
green onion
green pea
green pepper
green salad
green smoothy
green spring
green tea
green vegetable
gregg roll sausage
grenade
grey
griessbrei
grigio
grigio pinot
grill
grill mixed
grilled salmon
grilled tomato
grilled vegetable
grilling
grissini
grit
ground lamb
ground pork
ground turkey
grunkohl
gruyere
guac
guacamole
guava
guinness
guinness pie steak
gulasch
gulaschsuppe
gum
gum wine
gumbo
gummibarchen
gummy
gummy sweet
gurke
gurkensalat
gyoza
gyro
haagen
hackbraten
hackfleisch
haddock
haddock smoked
haferbrei
haferflocken
haferflocken milk
hafermilch
haggi
hahnchenbrust
hahnchenschnitzel
hake
halibut
halloumi
halloumi salad
halloumi wrap
halva
ham
ham hock
ham honey roast
ham lean
ham mushroom pizza
ham mustard sandwich
ham omelette
ham panini
ham parma
ham pea soup
ham pineapple pizza
ham pizza
ham roast
ham roll
ham salad
ham salad sandwich
ham sandwich
ham serrano
ham sliced
ham thin wafer
ham toasty
ham wrap
hanuta
happy
happy meal
hard lemonade
hard pretzel
hard seltzer
haribo
haricot
harp
hash
haslet
hawaii
hawaii pizza
hawaii toast
hawaiian
hawaiian pizza
haxe
hazelnut
hazelnut latte
hazelnut spread
heart
heart hemp
heavy
hefeweizen
hefezopf
heidelbeeren
heineken
heisse
heisse schokolade
helle
hemp
hemp seed
hendl
herb
herb quark
herb tea
herbal
herbal tea
hero
herring
herring pickled
herring roll
herring smoked
hershey
himbeeren
hoagy
hobnob
hock
hog
hog roast roll
hoisin
hoisin sauce
hole
hole toad
hollandaise
hollandaise sauce
honey
honey parsnip roast
honey peanut roast
honey porridge
honey sandwich
honey yoghurt
honeycomb
honeydew
honeydew melon
honig
hoop
hoop hula
hoop spaghetti
horlick
hornchen
horseradish
horseradish sauce
hot lemon water
hot sauce
hot soup sour
hot water
hot wing
hotcake
hotpot
hotpot lamb
hotpot lancashire
house
house salad
hp
hp sauce
huel
huevo
huevo ranchero
hugo
huhnerfrikassee
huhnersuppe
hula
humbug
hummus
hummus pepper red
hummus sandwich
hummus wrap
hunky
hunter
hunter stew
huttenkase
ice
ice lolly
ice pop
ice smirnoff
ice tea
ice water
iceberg
iced latte
iced tea
iced water
icelandic
icelandic yoghurt
icing
idli
imperial
imperial mint
impossible
innocent
innocent smoothy
instant noodle
instant oatmeal
instant porridge pot
instant ramen
instant soup
ipa
irish stew
irn
island
isotonic
italian sausage
italian sub
j
j pb
jack
jack monterey
jacket
jacket mayonnaise potato tuna
jacket potato
jacket potato tuna
jackfruit
jaffa
jagermeister
jagerschnitzel
jalapeno
jalfrezi
jalfrezi lamb
jalfrezi vegetable
jam
jam poly roly
jam raspberry
jam sandwich
jam sponge
jam strawberry
jam tart
jam toast
jamaican
jamaican patty
jambalaya
jambon
jameson
jammy
jarlsberg
jasmine
jasmine rice
jasmine tea
jd
jell
jell o
jelly
jelly tot
jerk
jerky
jerry
jicama
jim
jim slim
joe
joe sloppy
john
john smith
joint
jollof
jollof rice
josh
josh lamb rogan
josh rogan
juice
juice lemon
juice lime
juice mango
juice multivitamin
juice orange
juice pineapple
juice pomegranate
juice tomato
juice tropical
juice vegetable
k
k special
kabano
kabeljau
kaiser
kaiser roll
kaiserschmarrn
kakao
kaki
kalamata
kalamata olive
kale
kale salad
kale smoothy
karotte
karotten
kartoffel
kartoffelbrei
kartoffeln
kartoffelpuffer
kartoffelpuree
kartoffelsalat
kartoffelsuppe
kasebrot
kasebrotchen
kasebrote
kasekuchen
kasespatzle
kasestange
kasha
kassler
kat
kat kit
katsu
kaugummi
kebab
kebab lamb
kebab mixed
kebab seekh
kebab shish
kebab wrap
kedgeree
keema
keema naan
keema rice
kefir
kek
kekse
kerrygold
ketchup
ketchup tomato
kettle
key
key lime pie
kfc
kidney
kidney pie steak
kidney pudding steak
kielbasa
kiev
kimberley
kimchi
kind
kinder
king
king prawn
kipper
kirschtorte
kirschtorte schwarzwalder
kit
kitkat
kiwi
klopse
klopse konigsberger
klosse
knackebrot
knackwurst
knodel
knopper
knot
knuckle
knuckle pork
kofta
kofte
kohl
kohlrabi
kohlroulade
koka
koka noodle
kolsch
kombucha
kondensmilch
konfiture
konigsberger
kopparberg
korma
korma lamb
korma prawn
korma vegetable
korn
kornerbrot
kornerbrotchen
kotelett
kottbullar
kp
kp nut
krakauer
krapfen
krauterquark
krautertee
krautsalat
krave
kreme
kreme krispy
krispy
krispy rice
krispy rice square
kroketten
kronenbourg
kuchen
kung
kurbi
kurbissuppe
kyiv
lach
lady
lady pink
lager
lager lime
lager shandy
lahmacun
lait
lakritz
laksa
lamb
lamb leg
lamb madra
lamb mince
lamb roast
lamb samosa
lamb shank
lamb skewer
lamb stew
lamb tagine
lamb vindaloo
lancashire
larabar
lard
lardon
large macaroni
large macaroni meal
lasagne
lasagne spinach
lasagne vegetable
lasagne vegetarian
lassi
lassi mango
lassi salted
latke
latte
latte macchiato
latte matcha
latte milk oat
latte milk plant
latte milk skimmed
latte milk soya
latte oat
latte pumpkin spice
latte skinny
latte soya
latte syrup
latte turmeric
latte vanilla
laugenbrezel
laugenbrotchen
laugenstange
laughing
lay
leaf
leaf mixed
leaf salad
leaf stuffed vine
lean mince
lean mince raw
leather
leber
leberka
leberkase
leberkase roll
leberkassemmel
leberwurst
leberwurstbrot
lebkuchen
leek
leek potato soup
leerdammer
leg
leicester
leicester red
leitungswasser
lemon
lemon lime soda
lemon meringue pie
lemon sherbet
lemon tart
lemon tea
lemon water
lemonade
lemonade red
lemonade still
lemonade vodka
lentil
lentil red
lentil salad
lentil soup
lentil stew
lettuce
lettuce wrap
light margarine
light mayonnaise
light milk
light muller
light philadelphia
light plain yoghurt
light quark
light spread
light yoghurt
lilt
lime
lime pickle
lime soda
lime water
limo
limonade
limoncello
lincolnshire
lincolnshire sausage
linda
linda mccartney sausage
lindor
lindt
linguine
linguine prawn
link
link sausage
linseed
linsen
linseneintopf
linsensuppe
lion
liqueur
liquor
liquorice
liver
liver onion
liver pate
liver sausage
liverwurst
lo
lo mein
loaded
loaded nacho
loaded potato skin
lobster
loin
loin pork
loin pork steak
lollipop
lolly
long
loop
lorne
lorne sausage
lorraine
lorraine quiche
lover
lover meat pizza
lox
lozenge
lucozade
lucozade orange
lucozade sport
lunch ploughman
lunch sunday
luncheon
luncheon meat
lurpak
luxury
lychee
lyoner
m
m ms
m ms peanut
macadamia
macadamia nut
macaron
macaroni
macaroni pie
macaroni salad
macaroon
macchiato
mackerel
mackerel salad
mackerel smoked
madeira
madra
madra prawn
madri
magerquark
magner
magnum
mai
maki
malbec
malibu
malt
malt single
malt vinegar
malted
malted milk
malteser
man
manchego
mandarin
mandarin orange
mandarine
mandarinen
mangetout
mango
mango nectar
mango smoothy
manner
maoam
maple
maple pancake syrup
maple syrup
mar
marble
marg
margarine
margarita
margarita pizza
marge
margherita
margherita pizza
marinara
marinara meatball
marinara meatball sub
marinara meatball subway
marinara pasta
marinara sauce
marmalade
marmalade sandwich
marmalade toast
marmelade
marmeladenbrot
marmite
marmite toast
marmorkuchen
marrow
marrowfat
marrowfat pea
marshmallow
marshmallow teacake
martini
mary
mary rose sauce
marzipan
masala
masala tikka
mascarpone
mashed
mashed pie
mashed potato
mashed potato sweet
mashed sausage
mashed swede
massaman
matcha
mate
mate soda
matje
matzo
maultaschen
max
max pepsi
max strammer
mayonnaise
mayonnaise prawn sandwich
mayonnaise sandwich tuna
mayonnaise tuna
mccartney
mcchicken
mcchicken sandwich
mccoy
mccrispy
mcdonald
mcdonald meal
mcflurry
mcmuffin
mcmuffin sausage
mcnugget
mcplant
mct
mct oil
meal replacement shake
meal whopper
meat
meat pasty
meat pasty potato
meat pie
meat pie potato
meat pizza vegetable
meat samosa
meat sauce
meat sauce spaghetti
meat stick
meatball
meatball pasta
meatball sauce
meatball sauce tomato
meatball spaghetti
meatball sub
meatball swedish
meatball turkey
meatloaf
meatloaf vegetarian
medallion
medallion pork
mediterranean vegetable
medjool
mein
melba
melba toast
melon
melt
melt panini tuna
melt toasty tuna
melt tuna
menemen
mento
merguez
meringue
merlot
mess
mettbrotchen
mettwurst
mexican rice
mezze
mezzo
mezzo mix
mi
microgreen
microwave popcorn
midget
miguel
miguel san
mikado
milchkaffee
milchrei
milk
milk muesli
milk nut
milk oat
milk oat porridge
milk oatmeal
milk porridge
milk porridge semi skimmed
milk porridge skimmed
milk porridge soya
milk porridge whole
milk protein shake
milk rice
milk roll
milk semi
milk semi skimmed
milk skimmed
milk soya
milk strawberry
milk sugar tea
milk sweet tea
milk tea
milk tray
milk weetabix
milk whole
milka
milkshake
milkshake strawberry
milkshake vanilla
milky tea
milky way
milkybar
millet
millionaire
millionaire shortbread
mince
mince onion pie
mince pasta
mince pie
mince pork
mince pork roll
mince potato
mince quorn
mince raw turkey
mince savoury
mince soya
mince turkey
mince vegetarian
mineral
mineral water
mineralwasser
minestrone
minestrone soup
mini roll
mini wheat
minstrel
mint
mint murray
mint polo
mint sauce
mint tea
minute
minute steak
miracle
miracle whip
mischbrot
miso
miso soup
miwadi
mix pick
mix trail
mixed nut
mixed salad
mixed seed
mixed tapa
mixed vegetable
mixer
mixer spirit
mocha
mohre
mohren
mojito
momo
monkey
monkey nut
monsieur
monster
monster munch
monster ultra
monster white
monster zero
monterey
moretti
morgan
morning roll
moro
mortadella
moule
mountain
moussaka
mousse
mozzarella
mozzarella panini tomato
mozzarella salad tomato
mozzarella stick
mr
mr whippy
ms
muesli
muesli yoghurt
muffin
muffin sausage
mulled
mulled wine
muller rice
mullerlight
mullermilch
multigrain
multivitamin
munch
munchy
murphy
murray
mushroom
mushroom omelette
mushroom pasta
mushroom pizza
mushroom rice
mushroom risotto
mushroom sauce
mushroom sauteed
mushroom soup
mushroom stuffed
mushy
mushy pea
musliriegel
mussel
mustard
mustard wholemeal
mutton
mycoprotein
mycoprotein piece
naan
naan peshwari
nacho
nak
nak nik
nakd
nando
napoli
napoli spaghetti
nasi
nata
nata pastel
natural yoghurt
nature
nature valley
naturjoghurt
nectar
nectarine
neep
negroni
nescafe
nespresso
nesquik
new
new potato
newton
nib
nicoise
nicoise salade
nigiri
nik
noir
noir pinot
noodle
noodle pot
noodle ramen
noodle ramen soup
noodle rice
noodle singapore
noodle soba
noodle soup
noodle soup vietnamese
noodle super
noodle thai
nori
nori roll
nori roll sushi
nougat
nudelauflauf
nudeln
nudeln tomatensauce
nudeln tomatensosse
nudelsalat
nudelsuppe
nugget
nugget quorn
nugget vegan
nugget vegetarian
nurnberger
nusse
nussecke
nusshornchen
nussschnecke
nut
nut pecan
nut pine
nut pistachio
nut raisin
nut roast
nut salted
nutella
nutella sandwich
nutella toast
nutri
nutritional
nutritional yeast
o
o saft
oasi
oat
oat overnight
oat porridge
oat rolled
oat simple so
oat slice
oatcake
oatibix
oatly
oatmeal
obst
obstkuchen
obstsalat
octopus
ofenkartoffel
oil
oil olive
oil olive tuna
oil rapeseed
oil sardine
oil sesame
oil sunflower
oil tuna
oil vegetable
oil vinegar
oj
okra
old
olive
olive paste
olive spread
omega
omelette
omelette plain
omelette potato
omelette spanish
omelette spinach
omelette vegetable
onion
onion pickled
onion pie steak
onion raw
onion red
onion ring
onion sage stuffing
onion salad tomato
onion soup
onion spring
oolong
open
orange
orange pellegrino san
orange soda
orange squash
orange tango
orange vodka
orangeade
orangen
orangensaft
orangina
orchard
orchard thieve
oreo
original werther
orzo
out time
ouzo
ovaltine
over
overnight
oxo
oxtail
oxtail soup
oyster
paczek
pad
pad thai
padano
paella
pain
pain raisin
pak
pakora
pakora vegetable
palak
palak paneer
pale
pan sliced
pancake
pancake potato
pancake protein
pancake scotch
pancake syrup
pancake thin
pancetta
paneer
paneer saag
paneer tikka
panettone
pangasius
panini
panini tuna
panko
panna
pao
papaya
paper
paper rice roll
paprika
paratha
parfait
parkin
parma
parmesan
parmigiana
parmo
parsley
parsley sauce
parsnip
parsnip soup
party
party ring
pasanda
passata
passion
pasta
pasta pesto
pasta primavera
pasta ragu
pasta salad
pasta salad tuna
pasta salmon
pasta sauce
pasta sauce tomato
pasta sausage
pasta seafood
pasta tomato
pasta tuna
pasta uncooked
pasta vegetable
pasta wholemeal
paste
paste sesame
paste tomato
pastel
pastille
pastrami
pastrami sandwich
pastry
pastry puff
pastry shortcrust
pastry toaster
pasty
pasty steak
pasty vegetable
patata
pate
pathia
patty
patty sausage
pavlova
pawpaw
pb
pbj
pea
pea snap
pea snap sugar
pea snow
pea soup
pea soup split
pea wasabi
peach
peach yoghurt
peanut
peanut salted
peanut sauce
peanut unsalted
pear
pear prickly
pearl
pease
pease pudding
pecan
pecan pie
pecan plait
pecorino
peeler
peking
pellegrino
pellegrino san
pellkartoffeln
pelmeni
penguin
penne
peperami
pepita
pepper
pepper red
pepper red roast soup
pepper roast
pepper salt
pepper sauce
pepper stuffed
pepper sweet
pepper yellow
peppercorn
peppercorn sauce
peppermint
peppermint tea
pepperoni
pepperoni pizza
pepsi
percy
percy pig
peri
peri peri sauce
peroni
persimmon
peshwari
pesto
petit
petit poi
pfannkuchen
pfefferminztee
pfirsich
pg
pg tip
philadelphia
philly
pho
piccalilli
pick
pickle
pickled vegetable
picnic
pico
pide
pie
pie pork
pie pumpkin
pie rhubarb
pie scotch
pie shepherd
pie steak
piece quorn
pierogi
pig
pikelet
pil
pilaf
pilau
pilau rice
pilchard
pilsner
pilze
pimm
pina
pine
pineapple
pink
pink wafer
pinot
pint
pinto
piri
pistachio
pitaya
pitta
pizza
pizza prosciutto
pizza salami
pizza sausage
pizza spinach
pizza supreme
pizza tonno
pizza tuna
pizza turkish
pizza vegetable
pizza vegetarian
plaice
plain popcorn
plain yoghurt
plait
plait sausage
plant
plantain
platter
platzchen
ploughman
ploughman sandwich
plov
plum
plum tomato
plunder
poached salmon
poi
poke
polenta
polish
polish sausage
pollo
pollock
polo
polony
poly
pom
pomegranate
pomegranate seed
pomme
pomme rot weiss
pomme schnitzel
pomodoro
pomodoro spaghetti
pop
pop tart
popchip
popcorn
popcorn salted
popcorn salty sweet
popcorn sweet
popcorn toffee
popover
poppadom
popped
popsicle
pork
pork pulled
pork pulled sandwich
pork raw
pork rib
pork rind
pork roast
pork roll
pork sandwich
pork sausage
pork schnitzel
pork scratching
pork sour sweet
pork steak
pork tenderloin
porridge
porridge pot
porridge syrup
porridge water
port
porter
portobello
pot roast
potato
potato raw
potato raw sweet
potato ring
potato roast
potato salad
potato saute
potato scallop
potato scalloped
potato scone
potato smile
potato soup
potato soup sweet
potato sweet
potato sweet wedge
potato waffle
potato wedge
potsticker
pound
pounder
pouring
poutine
powder
powder protein
powerade
praline
prawn
prawn raw
prawn salad
prawn sandwich
prawn soup
prawn taco
prawn tempura
prawn toast
preserve
pretzel
pretzel roll
pretzel soft
pretzel stick
prickly
primavera
pringle
prinzenrolle
probiotic
processed
profiterole
prosciutto
prosecco
protein
protein shake
protein shake water
protein shake whey
protein smoothy
protein whey
protein yoghurt
provolone
prune
pud
pud rice
pud yorkshire
pudding
pudding rice
pudding semolina
pudding sponge
pudding steak
pudding steamed
pudding sticky toffee
pudding vanilla
pudding white
pudding yorkshire
puff
puff sugar
puffed
puffed rice
pumpernickel
pumpkin
pumpkin seed
pumpkin soup
punch
pupusa
puree
puree tomato
pute
putenbrust
putenschnitzel
quality
quality street
quark
quarterpounder
quattro
quaver
quesadilla
queso
quest
quiche
quiche spinach
quiche vegetable
quinoa
quinoa salad
quorn
quorn sausage
rabbit
rack
rack rib
raclette
radicchio
radish
radler
ragu
rahmsosse
rahmspinat
raider
raider space
raisin
raisin yoghurt
raita
raki
ramen
ranch
ranchero
rapeseed
rarebit
rarebit welsh
rasher
rasher streaky
raspberry
raspberry yoghurt
ratatouille
raucherlach
ravioli
raw salmon
raw spinach
raw steak
raw turkey
raw vegetable
ready salted
readymeal
real
red sauce
red wine
redbush
redbush tea
redcurrant
reese
refried
reibekuchen
reiswaffel
relentless
relish
relish tomato
remoulade
rendang
replacement
reuben
revel
rhubarb
rhubarb stewed
rhubarb tart
rib
rib short
rib spare
riband
ribena
ribeye
ribeye steak
rice
rice salad
rice salmon
rice salmon vegetable
rice savoury
rice seafood
rice spanish
rice steamed
rice sticky
rice uncooked
rice white
rice wholemeal
rice wild
rice wine
rice yellow
rich
rich tea
richmond
richmond sausage
ricotta
riesling
rigatoni
rind
rinderbraten
rinderroulade
ring
rioja
ripple
risotto
risotto vegetable
rissole
ristretto
ritter
ritter sport
ritz
road rocky
roast root vegetable
roast sunday
roast tomato
roast turkey
roast vegetable
roasty
robinson
rocher
rock
rocket
rocket salad
rockshore
rockstar
rocky
rogan
roggenbrot
roll
roll salami
roll sausage
roll sausage square
roll sausage vegan
roll schnitzel
roll seeded
roll soft
roll spring
roll spring vegetable
roll summer
roll sushi
roll swiss
roll tuna
roll wholemeal
rolled
rollmop
rolo
roly
romaine
rooibo
roquefort
rose
rose wine
rosinenbrot
rosinenbrotchen
rostbratwurst
rosti
rot
rote
roti
rotissery
rotkohl
rotwein
roulade
royale
rubicon
rucola
ruhrei
ruhreier
rum
rump
rump steak
runner
rusk
rutabaga
rxbar
rye
ryvita
saag
sachertorte
saft
sage
sahne
saithe
sake
salad
salad salmon
salad sandwich
salad sausage
salad seafood
salad side
salad spinach
salad steak
salad taco
salad tomato
salad tuna
salad turkey
salad waldorf
salade
salami
salami sandwich
salami stick
salamibrot
salamibrotchen
salat
salmon
salmon sandwich
salmon sandwich smoked
salmon smoked
salmon sushi
salsa
salsiccia
salt
salt sea
salt tayto vinegar
salt vinegar
salt vinegar walker
saltine
salzkartoffeln
salzstangen
sambuca
samosa
samosa vegetable
san
sandwich
sandwich sausage
sandwich steak
sandwich submarine
sandwich sweetcorn tuna
sandwich tayto
sandwich toasted
sandwich tuna
sandwich turkey
sandwich vegan
sandwich vegetable
sandwich vietnamese
sangria
sardine
sardine sauce tomato
sarma
sashimi
satay
satay sauce
satsuma
sauce
sauce sour sweet
sauce soya
sauce steak
sauce tartar
sauce tartare
sauce teriyaki
sauce toffee
sauce tomato
sauce white
sauce worcestershire
sauerbraten
sauerkraut
sausage
sausage smoked
sausage square
sausage stew
sausage supper
sausage turkey
sausage vegan
sausage vegetable
sausage vegetarian
sausage white
sauteed vegetable
sauvignon
saveloy
savoy
scallion
scallop
scalloped
scampi
schinkenbrot
schinkenbrotchen
schmalz
schmand
schnapp
schnitzel
schnitzel vegetarian
schnitzel wiener
schnitzelbrotchen
schokocroissant
schokokuchen
schokokuss
schokolade
schokopudding
schokoriegel
schorle
schrippe
schupfnudeln
schwarzbrot
schwarzer
schwarzer tea
schwarzwalder
schweinebraten
schweineschnitzel
schweinshaxe
scone
scotch
scouse
scramble
scramble tofu
scrambled
scratching
sea
seafood
seafood stick
seaweed
see
seed
seed sesame
seed sunflower
seeded toast
seekh
seelach
seitan
sekt
select
seltzer
semi
semi skimmed
semmelknodel
semmeln
semolina
sencha
senf
senf sussem
sensation
serrano
serve
serve soft
sesame snap
sesame toast
shake
shake whey
shakshuka
shallot
shandy
shank
sharon
shashlik
shawarma
sheep
shell
shell taco
shepherd
sherbet
sherry
shiraz
shish
shoot
short
shortbread
shortcrust
shredded wheat
shreddy
side sunny up
simit
simple
sin
singapore
single
sirloin
sirloin steak
siu
skewer
skimmed
skin
skink
skip
skittle
skyr
slaw
slice steak
slice vanilla
sliced turkey
slim
slimfast
slimline tonic
sloppy
slushy
smarty
smashed
smile
smiley
smirnoff
smith
smithwick
smoky
smoothy
smoothy spinach
smoothy strawberry
smoothy vegetable
smoothy yoghurt
snakebite
snap
snicker
snow
soba
soda
soda vodka
soda water
soft taco
softmint
soldier
sole
solero
solyanka
sorbet
soreen
sosse
soup
soup tomato
soup tomato yum
soup vegetable
soup wonton
sour
sourdough
sourdough toast
soured
southern
souvlaki
soya
soya yoghurt
space
spaghetti
spaghetti wholemeal
spam
spanakopita
spanish
spanish tortilla
spare
spargel
sparkling water
sparkling wine
spatzle
special
special toasted
speck
spekulatius
spelt
spezi
spice
spiegelei
spiegeleier
spinach
spinach wilted
spinat
spirit
splenda
split
sponge
sponge syrup
sponge treacle
sponge victoria
sport
spotted
spray
spread
spring
spring tuna water
spring water
sprite
sprite zero
spritz
spritzer
spritzer wine
sprout
sprudel
squash
squeak
squid
squirty
sriracha
stacked
starbar
starburst
starmix
steak
steak striploin
steak tuna
steak turkey
steamed vegetable
steel
stella
stevia
stew
stew vegetable
stick vegetable
sticky
still water
stille
stille wasser
stilton
stir
stock
stollen
stotty
stout
stovy
strammer
straw
straw vegetable
strawberry
strawberry tart
strawberry yoghurt
streaky
street
streuselkuchen
string
striploin
stroganoff
strongbow
stroopwafel
strudel
studentenfutter
stuffed
stuffing
stulle
sub
sub tuna
sub turkey
submarine
subway
sucuk
suet
suey
sugar
sugar tea
sugar white
sugary
sultana
sum
sun
sundae
sunflower
sunny
super
suppe
supreme
surimi
sushi
sushi tuna
sussem
sussstoff
swede
swedish
sweet
sweet tea
sweetcorn
sweetcorn tuna
sweetener
swirl
swiss
swordfish
syrup
szechuan
t
tabasco
tabbouleh
tabouli
tac
tac tic
taco
tagine
tagine vegetable
tagliatelle
tahini
tamale
tamari
tandoori
tangerine
tangfastic
tango
tap
tap water
tapa
tapenade
tapioca
tarka
tart
tart treacle
tart vegetable
tartar
tartare
tarte
tater
tater tot
tayto
tea
tea turkish
tea white
tea yorkshire
teacake
teacake toasted
teacake tunnock
teewurst
teilchen
tempeh
tempura
tempura vegetable
tender
tenderloin
tenderstem
tennent
tequila
teriyaki
thatcher
thieve
thigh
thin wheat
thousand
thunfisch
tic
tiffin
tikka
tilapia
time
tip
tiramisu
toad
toast
toast white
toast wholemeal
toastbrot
toaster
toasty
toasty tuna
toblerone
toffee
tofu
tomate
tomaten
tomatensalat
tomatensauce
tomatensosse
tomatensuppe
tomato
tonic
tonic vodka
tonic water
tonno
topic
torte
tortellini
tortilla
tortilla wrap
tostada
tot
tracker
trail
trauben
tray
traybake
treacle
trek
triangle
trifle
triscuit
tropical
tropicana
trout
truffle
tso
tuc
tuna
tuna wrap
turkey
turkey wrap
turkish
turmeric
turnip
turnover
tv
twarog
twiglet
twinky
twirl
twist
twister
twix
tzatziki
udon
ulster
ultra
uncooked
up
v
valley
vanilla
vanilla yoghurt
vanillesosse
vareniki
veal
vegan wrap
vegan yoghurt
vegemite
vegetable
vegetable wrap
velvet
venison
vermicelli
vermouth
victoria
viennese
viennese whirl
viennetta
vietnamese
vimto
vin
vinaigrette
vindaloo
vine
vinegar
virgin
vitamin
vitamin water
vodka
vollkornbrot
vollkornbrotchen
vollmilch
volvic
wackelpudding
wafer
waffel
waffle
wagon
wagon wheel
wakame
waldorf
walker
walnut
wasabi
wasser
water
watercress
watermelon
weckle
wedge
weetabix
weeto
wein
weinschorle
weintrauben
weiss
weissbier
weissbrot
weisswein
weisswurst
weisswurste
weizen
weizenbier
wellington
welsh
wensleydale
werther
wheat
wheaten
wheel
whey
whip
whipped
whipping
whippy
whirl
whisky
white wine
whitener
whiting
wholemeal wrap
whopper
wiener
wiener wurstchen
windbeutel
wine
wing
wispa
wkd
wonton
worcestershire
wotsit
wrap
wrapped
wurly
wurst
wurstbrot
wurstbrote
wurstchen
wurstsalat
wurstsemmel
yakisoba
yakitori
yakult
yam
yazoo
yeast
yfood
yoghurt
yolk
yop
yorkshire
yorky
yuca
yufka
yum
yum yum
zimtschnecke
zinger
ziti
zoodle
zwieback
zwiebel
zwiebelkuchen
zwiebeln

2m:10
aq:012 aq:120
lw:021
m1:02+1
c9:01
m8:021
m1:01
a5:0+0
a:2+0+0
c9:012
c9:01 c9:*01
ch:201
8:1+02
fz:01
9r:2,01 9r:012
1f:102
9o:01
9k:012
aj:10
mp:2,01 mp:012
d3:012
d3:01
1o:01
uk:021
v3:10
1e:10
uk:021
tr:0
tr:01
tr:021
tr:01
2m:1,0 2m:01
2m:01
2m:01
d6:12,0 d6:012
av:01
8y:2,1,0
8y:01
aq:12,0 aq:012
9q:01
ao:01
g6:1,0 g6:01
g6:01
9o:01
8t:01
6:10
o:10
21:021
22:32,0,41,
vj:12,0 vj:012
1n:01 1n:10
1h:01
21:21,0 21:021 22:021
1q:021
3:12,0 3:012
1h:1,0 1h:01
kw:1+02
o2:102
w1:201
i0:0
i0:01
2b:0
al:0
xz:0
n8
n8:01
uo:0
uo:01
wk
wk:01
w2
w2:201
ey
ey:01
wu:0
84:021
vy:1,02 vy:021
3a:0
2h:0
1q:120
1v:10
2h:10
ll:2+01
2h:10
6r:0
o9
oa:10
o9:10
xf:01
2m
2m:*01
i8:01
io:021
k9:0213
vb
vb:10
51:0
5n:01
gh:012
v0:120
b:1+02
rz:01
9t:01
51:10
51:01
51:10
k:01
k:1+02
9t:01
ht:2+01
9t:01,2 9t:201
qi
qi:10
qe:01
qi:10
i2:0
w2:01
av:0
2h:0
32:0
hf
hf:1,0 hf:01
bm:01
ii:01
6:0
7:0+1
7:10
2g:0
fk:0
st
sh:01
tg:01
st:01
p5:0
38
38:01
3b:0
sq:0
4l:0
13:0
14:0
3d:0
s6:0
s5:0
2o:0
3b:0
sq:01
2o:01
xz:012
4w:01 ta:01
ta:01
4w:02,1 4w:102
3b:10
13:01
t4:01
4l:01
3b:0,1 3b:10
3b:10
4w:01
4l:01
14:01
4l:10
s6:01
1r:01
t4:01
s5:01
14:0
3x:0 4r:0
s0:01
4r:0,1 4r:10
pz:0
tq
tq:01
ru:0
gr
gr:01
o6
o6:10
pg
pg:012
7k:0
7k:01
2g
2g:10
6q:0
r9
r9:1,0 r9:01
77:0
nq:01
o:0
76:0
xq:01
pt:01
ei:0
jr
jr:2,01 jr:012
4h:0
9d:01
4h:10
gk:10+2
gk:01 gk:0+1
2c:0
xq
xq:01
60:01
6a:01
v5:10
7x:01
6c:01
5v:01
bp:0
2z:0
35:0+1
e2
e2:1,0 e2:01
e2:201
f0:0
e1:0 e2:0
ky:01
k5:01
k8:0+21
ka:2+01
k5:01
k8:0+21
dx:10
lz:01
p3:0+1
p3:01+2
e2:10
lk:0+12
lz:01
lz:021
js:1+02
k5:01
k8:0+21
vl:201
e1:10
iq:0+1
ir:0+12
ir:0+12
k8:0+12
k9:30+12
k8:0+12
k9:30+12
vs:01
dx:01
ni:1+02
jw:01+32
e2:01
ir:01
c0:01
e2:10 e2:01
e1:120
k5:01
ka:2+01
k5:01
ka:2+01
e1:0,1 e1:10
cu:10
83:01
o2:01
ma:10
gy:0 gz:0
h0:0+21
l6:3+210
vv:01
gz:0,1+2 gz:1+20
gy:10
l6:10
l6:210
gy:10
gv:0
l1:120
ky:10
k9:10
kx:10
kx:10
kx:2+10
l0:10
kz:10
kx:10
h8:10
kx:10
mr:10
ky:10
l2:10
33:0
lh
lj:2+10
ps:10
lg:1+20
89:1+20
li:10
oa:120
oe:10
ob:210
89:10
lh:10
ob:10
ps:10
8f:01
pw:03+2+1
pv:02+1
gl:01+2
pu:02+1
c7:01
84:201
vm:1,0 vm:01
c5:01
eq:01
px:02+31
hy:01
7z:01
px:01+2
es:01
oe:01
t1:0
t1:10
t1:01
t1:01
sg:0
h8
qw:10
uy:120
h8:10
w6:10
ux:10
w6:10
pz:10
jk:10
0:0
y0:0
xr:01
y0:1,0 y0:01
q6:0
q6:10
qb:10
qd:10
qe:10
7n
7n:01
3c:0
sn:01
sn:01
4z:01
t9:012
26:01
sv:01
ik:01
kd:01
1k:01
3c:0
3c:0
e3:0
ot:0+1
l1
k7
k7:10
t9
t9:01
ra
ra:01
gt:0
k8:10
kp:10
k7:10
k8:2+10
kq:10
k6:10
w4:10
w3:10
uo:20,341 uo:34120
st:10
up:10
up:210
w2:10 w3:10 w4:10
w3:10,2 w3:210
w4:10,32 w4:3210
w3:10
ui:10 uo:10 uv:10
ut:120
uv:10,23 uv:2310
uu:120
uq:120
ud:120
w8:10
ud:10
tt:210
w6:10
2h:10
w5:120
w8:10
w6:1+20
w7:10
ud:10
w2:10
w7:10
w2:210
w5:10
up:10
up:*10
w2:10
w6:10
w5:10
w2:10
w5:10
w7:10
w7:10
ud:10
w2:10
w5:10
hg
hg:01
ce:01
mn:012
vl:01
ds:01
wx:01
je
je:10
gt:0
gt:01
kh:10
k8:2+10
hg:0
o:0
o:*01
fa:0
7r:0
o6:2+01
nd:2+01
iw:0
iw:01
f8
f8:10
fz
fz:01
sh:0
e5
f0:1+0
f0:1+0
e5:1+0
f0:2,031 f0:0312
cl:01
mu:02+1
mu:02+1
f0:01
f0:01
e5:1,0 e5:01
c2:0
2i:0
8f:0 8g:0
qt:1+203
8h:10
qs:2+103
8k:120
nk:102
8j:10
68:10
m6:01
rj:1,0 rj:01
rj:0+21
8i:10
8i:10
pw:23+1+0
lj:3,0+12 lj:0+123
pf:01
uz:10
8q:01
69:10
68:10
67:10
8m:10
67:10
8i:10
8f:10
pv:12+0
va:10
8g:10
lj:2+01
8i:10
8j:10
8g:10
8l:10
q3:1+0
67:10
9k:01
nk:01
69:10
7l:01
nk:01
67:10
gl:0+1
8i:10
v5
v5:10
vs:10
xg:0
xd:0
2g:0
d0:0
p6:01
d0:10
o3:01
lw:01
rh:1,0 rh:01
p6:01
pd:01
r0:210
qq:012
d3:03,2,1
d2:02,1 d2:102 d3:102
db:10
db:10
p1:102
lf:102
k0:102
vl:0+21
qc:01
da:10
op:21,0 op:021 op:201
qp:012
qt:021
xc:01
d2:10
d3:210
p6:0+12
dd:01
og:01
d3:102 d5:102
d5:02,1,3 d5:3102
qc:01
d2:01 d2:10 d3:01 d4:01 d5:01
d4:01,2 d4:201 d5:201
qq:01
pm:01
d6:01
ll:01
cy:10
d0:0,1 d0:10 da:10
jz:102
da:10,2 da:210
pm:01
98:01
db:10
jz:01
e6:1,0 e6:01
ns:0+21
cx:01
p6:01
pb:01
rl:1,0 rl:01
lm:01
2g:0 2h:0 2k:0 2l:0 2m:0
2k:10
2i:10
1v:10
2l:0,1 2l:10
1w:10
2k:0,1 2k:10
2j:10
2m:10
3m:0
7b:0
7b:0
1e:01
nu:01
8y:0
ga
ga:*01
kp:*01
im
s3:01
im:01
dq
6z:01
dq
dq:10
uh:0
uh:021
c4
tq:0+1
c4
c4:*10
c4
c4:*10
b4:0
s8:0
3m:0 3j:0 3k:0 3l:0
3o:0+1
3m:10
4x:10
3m:0,1 3m:10
1j:01
ar:1+0
7b
7b:10
m6
m6:01
ql:0
ql:10
q6:0
q6:10
qb:10
qd:10
r1:0
sp:0
2g:0
eh:0
pq:0
dd:0
hy:0
hy:01
3g:0
3g:0
2g
2g:01
sh
sh:01
qj:0
qj:10
qj:10
qj:10
u8:0
u5:0
tz:0 hf:0
u7:10
uh:10
iu:102
u5:10
hf:10
hq:1+0
u1:10
u7:120
ud:10
u6:10
u0:10
u8:10
iv:0+1
tz:120
tz:10
ia:20+1
u3:10
ud:10
tz:0,1 tz:10
tz:120
iu:10
u4:10
uc:10
hl:10
i9:10
fg
fg:01
nw:0
nw:10
xc:0
mg:10
cj:10
c1:10
2h:0
1x:01
2n:01
gt:0
g4:01
2o:1+0
6:1,0 6:01
9:01+2
8k:012
sr:012
e0:012
6:10
7t:1,0 7t:01
y5:01
eo:01
eo:0+21
o:1,0 o:01
3l:0
3q:0
18:01
1g:01
2q
2q:10
e4
e4:1+0
3j:0
dw
dw:10
ii:0
sy:0
3d
3d:01
eo:01
37
37:01
g2:0
jw:0
jw:01
bd
bd:01
xv:012
xv:012
ud:01
3j:0
sv:1,0 sv:01
ik:1,0 ik:01
t5:01
al:01
63:0
eo:0
l3:0
l3:10
hq
hq:10
x:0
2k:0
ea:0
67:0
61:01
bq:1,0 bq:01
bq:201
97:012
bq:201
go:01+2
7v:1,0 7v:01
iw:01
v6:1,0 v6:01
5p:01
6l
6l:01
ei:0
kr:01
o4:0
o4:10 o4:0+1
o5:01
o4:10 o4:0+1
qi
w0:01
qi:01
v6:0
o3
o3:01
cz:201
up:0
lr:0
8j
nu:0
v5:10
0
0:01
o3:0
ut:0
u7:0
u7:10
u7:01
2x:01
p6
uk:0
bh:0
o3:0
9j:10
rk:10
rk:210
i1:01
pg:120
rk:10
3n:10 3n:01
9j:10
rg:10
i0:10
r1:10
ma:2+10
n6:10
ma:10
mw:10
ma:10
88:0
hg:0
hg:10
3b:0
6k:21,0 6k:021
jh
i8:01
i7:01
sx:1,0 sx:01
jh:10
i7:10
i7:10
31:0
35:0+1
xb:0
xb:01
e8:0
xc:0
c9:0
81:0
e8:0
kw:0+1
e8:0
81
81:*10
59:0
59:01
fz:0 g0:0 g1:0 g6:0
g0:10
g5:210
g5:120
gt:01
g7:0+1
tc:0+12
g7:10
sl:01
g9:0+1
ga:0+12
sn:10
g2:10
jm:1,023 jm:0231
gr:10
gv:10
mr:102
gq:10
hg:10
h8:10
h5:120
h8:120
g1:10
gw:10
g8:0+1
8x:10
hg:10
g8:0+1
g1:10
h5:10
8x:10
h1:10
88:10
tc:01
sn:10
hg:10
gs:01
g3:10
xd:01
g1:0,1 g1:10
fz:10
g5:10
g2:10
g1:10
g2:10
h1:10
g5:10
fz:0,1 fz:10
g0:0,1 g0:10
ga:0+1
hs:0
cl:1,0 cl:01
cl:012
f0:01
dv:01
f0:01
f0:01
fn:01
ho:0
ud:0
it:01
i1:01
io:10
ir:02+1
io:10
io:210
o:102
io:10
io:10
io:120
io:120
io:10
io:10
h9:01
is:01+2
k9:01
k8:01
e3:01
1k:01
it:01
ip:10
it:01
f8
f8:10
c7
c7:10 c8:10
c7:10,2 c7:210
c7:102
c8:10,2 c8:210
cv:10
cp:10
ht
ht:10
p:0
6:10
hc:0
hc:0
hc:0
hc:0
lf:0
bb:0
bb:01
jn:01
ew
ew:1+0
hb:0
hb:01
hb:01
d1:0
hg
68
62:0
np:012
lq:01
np:01
np:0+21
62:0
62:0
o3:0
o3:10
ne:102
ns:10
o3:10
p5:0
ge:02+1
ge:102
ix:2,0,1
86:10
j3:01
ix:01
gu:01
ww:01
wb:1,0 wb:01
gc:01
sy:0
sy:10
1u
1q:120
1u:10
o3:0
ti
ti:10
q5:0
6m
6m:*01
p2
p2:0+1
x:01
uo
jf:0
j7:01
2g:0
2l:01
9j:0
2g:0
uv:0
uv:10
cd
cd:01
mb:0
p:0
p:*01
d8:0
d8:0
qt:0
jd
9i:01
jd:01
1z
1z:10
35:2+10
a
a:01
2o:0
gt:0
gt:10
s3:10
s2:10
sc:10
s4:210
s4:10
gt:210
s3:10
w3:210
ra:10
se:10
ra:10
s3:10
d6
d6:01
1r
1r:1+0
lr:0
lw:0 lx:0
lx:10 lx:0+1 bm:01
m3:10 m4:10
m3:120
m4:10,2 m4:210
m9:102
m7:0+1
ly:10
m5:10
m7:0+1
m6:10
m6:10
m2:012
m0:120
m7:01
m6:10
d6:01
m6:10
m5:10
xx:01
m4:10
m6:10
m6:10
m6:10
m3:10
b8:0
rh:0 ri:0 rj:0
ri:0,1 ri:10
rj:10
a9:0
5n:10
q8:01
ac:10
a:1+0
u9:201
rx:01
5m:120
v2:201
ge:12+0
gf:2+0+1
k4:20+13
ab:10
gg:2+0+1
5n:10
5m:10
k4:102
5m:210
gh:2+10 gh:102
lg:01
hd:1+0
5n:10
5n:210
gd:1+0
ge:21+0
hd:0
g7:0
wn:0
vw:01
gd:01
ge:021
b1:0
tz:0
2f:0
7h
nn:021
7h:01
hj:0
hj:1,0 hj:01
ui
ui:10
72:01
6i:0 6j:0
6l:10
6i:0,1 6i:10
6j:0,1 6j:10
6k:10
pp:01
6i:10
nu:01
pp:10
6j:10
2p
2p:01
wo:0
um:01
p8
p8:10
xo:0
ui:0
90
91:102
l8:102
xu:01
90:01
f:01
f
f:01
m:01
37:0
ch:01
sh:0
sj:10
si:10
si:120
sm:*10
sp:10
sj:1+20
hn:10
w3:10
fr:10
sc:10
sp:10
sk:210
s5:*10
su:10
f2:10
sm:10
so:10
sh:10
ua:10
w3:210
sk:10
sl:10
sl:10
sq:10
88:10
sl:10
si:120
hn:10
se:10
sh:0,1 sh:10
sh:210
sh:10
se:10
fx:0
fx:01
re
re:01
tw:0
ms:0
bc:0
bc:01
u:0
u:01
20:21,30, 20:3021 22:3021
e2
wc:0
v5:0
v6:10
4n:21,0 4n:021
9x:12,0 9x:012
4n:01
ex:2,0+1 ex:0+12
4m:1,0 4m:01
ev:1,0 ev:01
ok:1,0 ok:01
5x:1,0 5x:01
ew:1,0+2 ew:0+21
8i
og:0
af
af:01
41:0
y3:0
g:0
g:10
k:210
k:10
j:10
9c:0
km:01
1f
1f:01
6z:0
2z
2z:01
vc:0
th:10
up:120
u1:01
up:10
l:01
l:01
vx:01
wm:01
t0:01
t0:01
t0:01
ud:01
6u
6u:01
o7:0
o7:10
o7:10
o7:10
1
1:01
2g:0
2g:0
pd
pd:120
pe:120+3
pf:120
dt:0
fe:0
60:0 61:0
61:0,1 61:10
no:0+12
1d:01
61:0+21
61:0+21
5p:1+0
60:0,1 60:10
61:10
no:01
60:01
op:0
op:01
op:01
54:0
qy:01
qy:1+02
9t:01
54:01
8e:0
p6:0
p8:10
ov:10
ob:10
p9:10
ov:0
fd:0
az
az:01
63:0
ps:01
63:01
np:01
2s:0
6f
6f:01
ux:0
79:0
78:0
1e:01
78:01
i1:0 i2:0 i4:0 i5:0 i7:0 i9:0
id:10
ic:120
ie:01
i1:0+1
i6:10
n8:0
rw:0
v:0
v:01
v:10
v:01
hb:0
u:0
u:01
7y:0
2s:0
72:0
qf
qf:01
h6:0
6h
dm:021
p5:0
6h:0
6h:10
2q:0
p8
p8:10
az:0
az:1,0 az:01
hq:1+0
b0:10
az:10
vt:10
jn:01
ie:0
ie:120
az:0 b0:0 b1:0 b2:0
b5:10
my:1+0
n0:201
my:201 my:2+01
bj:10
hq:0+1 vt:01
bh:10 bi:10
bi:10,2 bi:210
vl:0+21
l7:01
l7:2+01
aw:10
xe:01
k7:1+02
ba:10
lp:01
q4:01
be:*10
9b:102
az:10
ki:10
ki:102
bf:10
lk:1+02
c0:1+02
kl:2,1+0 kl:1+02
lk:1+02
kq:1+02
jp:1+02
kj:31+02
kj:1+02
lb:1+02
az:10
b6:210
pu:12+0
b5:10
b0:0,1 b0:10
oi:10 oi:1+0
bp:10
b8:10
h5:01
rs:1+0
bz:01
lg:0+12
lg:0+12
lg:0+12
jn:0+12
lg:0+12
vl:0+12 vl:20+1
ki:0+12
vl:20+1
g9:102
km:01
b9:10
oi:01
lg:01
kn:102
jv:0+12
lg:01
lg:0+21
mh:01
mh:1,0+2 mh:0+21
jv:012
bm:02,1 bm:102
vs:01
rp:1,0 rp:01
b4:10
kp:01
9b:01
jn:012
jn:01
ki:201
jn:0+21
jy:2+01
xe:01
se:01
ba:*10
bm:01
bh:10
ol:01
bn:01
kn:1+02
bo:01
lt:01
bo:10 bo:01
b3:10
gm:0+1
ki:01
ki:0+21
bn:01
lt:01
lb:01
lx:0
ly:10
ss:0
ss:10
kn
kn:10
bo:0
my
my:01
my:01
7y:01
oi:01
vs:0
vt
vt:01
96
96:*01
s3
3p:0
1m:01
18:01
1n:210
t5:01
5v:01
al:01
b5:0
5c:0
72:01
5c:0,1 5c:10
7m:10
be:0
v8
v8:10
vj
vj:01
w3
v8:1,0 v8:01
5h:0
hz:01
hz:021
5h:01
c7:0 cl:0 cn:0
r0:2+10
l8:2103
qs:10
q6:102
mw:0+1
qs:012
qq:012
cg:10
jq:102
pc:0+12
ng:102
pc:10
ci:10
m3:102
l9:102
q6:01
r3:021
r3:3201
r2:021 r2:201
q9:021
r3:021
r3:3201
q7:01+2
r3:201
q8:021
cl:01
cn:10
q6:01
oo:01
oo:21,0 oo:021 oo:201
cj:01
n4:01
n4:012
n5:012
q6:01
cc:01
r9:01
rr:01
cl:01
ro:01
l8:012
c7:01
l0:012
ck:01
pc:01
ci:10
qp:012
ci:210
l9:2103
dv:012
qs:021
r0:120
ck:01
xc:01
c7:10
92:102
ce:*10
q6:01
ch:10
q6:021
r2:01
n4:01
n4:021
cm:01
q9:01
qy:120
cm:01
ln:0+12
cc:01
qz:10
co:01
q6:01
q8:021
cg:01 m3:10
jq:012
cj:01
cs:01
j8:0+132
ln:0+12
li:0+12
ch:*10
qq:01
nf:012
cj:01
e7:2,013 e7:0132
qz:10
ql:01
kl:01
pk:01
pk:01
oa:1+0 oa:01
oa:021
9h:012
li:01
q6:01
r0:2+10
ch:110
ln:01
ln:021
c7:01
ch:110
mn:1,0 mn:01
cj:10
rq:1,0 rq:01
cb:02,1 cb:102
pg:0+1
ne:0+12
r1:20+1
pg:0+1+2
py:01
c9:10
c9:10,+2 c9:10+2
l0:01
c9:10
m3:01
q6:01
92:01
jq:012
l8:012
qk:01
jq:01
js:0+21
jq:021
rb:01
e7:01
cl:01
ck:01
r0:10
n4:01
n4:01
rb:01
cn:01 li:01
cn:0,1 cn:10
ne:01
o1:0+21
ne:0+21
qw:2+10
p8:01
ck:01
l4:1,0 l4:01
l4:021
l4:102
pc:01
qy:10
rm:1,0 rm:01
p8:01
qa:10
ck:01
cf:10 cf:01
ca:01 cb:01
qa:01
l8:012
ph:01
8t:10
ph:0+1
q6:01
c9:10
cd:01
l8:01
8m:0
qf:01
w0:10
9k:01
p9:01
6s:0
m9
pd:0 pf:0
vl:201
md:01
rs:01
71:01
pe:0+1
wy:01
x0:201
pd:10
pf:10
pf:0,1 pf:10
qw:01
82:0 83:0
83:0,02 83:020
83:10
83:10
um:10
u2:2,10 u2:102
sw:102
83:10
mu:1+0
vq:10
vl:31+20
n0:10
n0:0+12
n2:1+0
83:210
vr:0+1
vr:20+1
n6:12+0
p0:1+0
oz:21+0
oz:2,1+0 oz:1+02
mu:1+0
82:0,12, 82:120
mz:0+1
vr:0+1
mu:1+0
vp:10
n6:12+0
vk:10
vq:10
84:10
vl:10
83:2+10
82:110
mx:1+0
vv:10
vp:10
vk:10
8d:210
kh:01
vr:0+1
83:0+1+2
kh:01
mv:1+0
pl:1+0
83:10
oy:1+0
my:10
vq:10
e4:0
rk:0
83
7r:0
ry
ry:10
ui:0 uk:0 ul:0
u2:01
to:21,0 to:021
ry:01
uk:0,1 uk:10
u1:102
tf:01
u1:01
u1:201
sw:102
sa:1,0 sa:01
y:10
sc:01
ui:01
v4:021
u1:01
uj:01
un:1+20
un:10
u1:01
y:10 z:10
z:10,2 z:210
z:3210
y:10+2
z:10+2
tt:01
uv:10
25:01 ui:0,1 ui:10
27:1,0 27:01
v3:01
tg:01
sw:1,0 sw:01
un:0+1
ux:01
v0:01
uk:10
29:012
tf:01
v1:01
kc:021
wl:01
27:01
wh:01
gi:2+01
wl:01
ry:01
ul:0,1 ul:10
ux:0
ux:0,1 ux:10
ux:*10
6l
6l:10
dg
dg:10
do:210
do:10
dn:210
3n:01
5x:01
ee:0
ee:01
qq
qq:01
qq:201
qq:201
qr:201
nv:0
nv:10
nv:10
nv:10
6l
oo
oo:*01
sm:*01
40:10
ew:10
us:210
us:10
sb:0
xb:0
xb:10
xb:10
xb:210
gw:0
2o:0
2o:10
xz:1,0 xz:01
7r:0
y6:0
s2:01
s2:01
az
fu:0
ac
3f:0
w8
a4
a4:01
sf:3+2+01
1p
1p:01
6x
6x:10
ud
1o:01
24:01
1r:01
jx:01
1:01
i4
i4:10
gs:0
6b:1+0
k6:10
99
99:01
ta:0
1m
1m:01
fu:0
37:0
vl:201
4n:10
fo:10
vl:210
e4:01
4i
id:01
y:0
wo:01
4i:0 5l:0
9x:01
r3:01
5l:0,1 5l:10
9w:021
5l:01
k:01
9x:01
ah:01
iy:01
4:01
av:01
eq:0 er:0
eq:01
eq:1,2,0,
f2:01
aj:012
eq:01
er:0,1 er:10
ov:0
ov:10
6:0 c:0 d:0
a:0+1 a2:01
a1:01 a:0+1
d:0,1 d:10
6:10
6:10
n:10
c:0,1 c:10
7:10+2
f:01
8:210
a1:01
7:0+1
b:0+21
b:0+21
b:0+21
8:0+1+2
7:10
m:01
6:10
9:0+1
8:20+1
e:10
7:10
a1:01
31:0
1m:0
35:21+0
1n:10
36:2+10
36:2+10
36:2+10
35:1+0
35:1+0
35:1+0
35:1+0
35:1+0
1n:01
1m:0 1n:0
1n:0,1 1n:10
1n:01
1s:0+1
35:1+0
1n:01
39
39:10
b6:0
7y:0
dy:01
l3:2,01 l3:012
p5:012
9l:0
f5:0
wp
wp:01
6g
6g:01
32
32:10
4l
4l:10
b4:0
pd
a0
a0:01
tr
tr:210 ts:210
ts:210,3 ts:3210
6g:1,0 6g:01
dy:01
di:12,0 di:012
du:21,0 du:021
cs:21,0 cs:021
j5:1,0 j5:01
j6:21,0 j6:021
6u:01
j2:1,0 j2:01 j3:01
j3:1,2,0
iw:01 ix:01
iw:1,2,0
6d:1,0 6d:01
af
af:01
u2:0
tq:0231
u3:10
u3:120
u7:10
u5:10
2g:0
2l:*01
p8
p8:01
1g:0
1g:10
1g:10
dw
7r:0
6a:0
me:01
i5:01
7p:01
vx:10
h3:01
he:0
db
al
al:10
ts:0
i5:0
i6:120
7u:0
lf
lf:01
w3:0
2g:0
jq
h:0
6p:0
37:0
ti
ti:10
bj
or:01
v6
v6:01
v6:01
75:0
7p:01
75:01
75:0
jb:0
9i:01
v0
bn
bn:10
fp:0
fp:01
fp:01
fq:01
hi:0 hj:0 hk:0
hi:10
vt:10
uf:10
rc:10
w1:10
hj:10
hh:10
hk:10
hk:0,1 hk:10
vz:0
4u:0
3t:0 4u:0
4u:0,1 4u:10
15:01
x9:01
35:10
a2:0 a3:0 a4:0
vl:30+21
u6:10
xp:201
a4:0,1 a4:10
s9:01
v4:01
9p:102
a3:10
tn:10 to:10 tp:10 tq:10
tq:10,2 tq:210
tu:102
tp:10,2 tp:210
tv:102
tn:10,2 tn:210
33:10
sf:2+1+0
a2:10
33:01
nh:012
o9:1+02
a2:10
sc:01
wt:10
xf:01
a2:0,1 a2:10
sc:01
1r:01
nd:021
a7:10
a7:10
a6:10
a6:10
3o:1+0
sf:01
ig:01
a3:10
a3:0,1 a3:10
7y:01
6e:1,0 6e:01
a1
xt:01
o9:01
a8
v4:01
a8:01
il:0
6r:0
ju:1+02
vk:0 vl:0 vm:0 vn:0
kf:31,4,0,2,
kf:021
vl:0,1 vl:10
vk:10
vm:10
vk:120
vk:1+20
ke:01
vn:0,1 vn:10
vk:10
up:10
vp:10
hh:0
ic
cv:01
ic:10
rx:0
87
kj:01
87:0
87:10
s4
hr:0
5s:0
sp
ta:0
ta:10
ta:10
ha:0
uu:0
i4:01
i6:01
lv
lv:10
mp:201
mq:201
gs:01
5:10
5z:0
7u:10
9f:01
9e:2+01
k3:01
jt:2+01
2:01
nv
nv:01
e3
e3:01
3n:10
j8:01
o2:01
su:0
su:120
p:0
o2:01
p:01
wg
wg:10
e0
e0:01
82
82:01
uo:01
4o:0
q6:0 qe:0
qd:10
qb:10
r3:10
r3:210
r2:10
qd:120
qb:10
qg:10
qc:10
qh:10
qe:210
qd:10
r3:10
r3:210
q7:0+1
xh:01
n1:01
r3:10
qe:10
qe:10
n1:0
n2:01 n2:0+1
te:0
s9:1,0 s9:01
sd:10
sd:01
sd:01
dy
hx:201
cl
dg:10
uo:0
37:0
ui
ui:01
bn:0
bn:01
qg:0
qg:10
qg:10
1r
2x
2x:10
s0:0
s1:120
s0:01
s1:10
uk:10
4p:0 4q:0
4q:0,1 4q:10
89:0
89:01
io
tq
tq:10
kf
kf:120
kf:10
kf:210
d:0
o:01
up
up:10
dy:01
cr:01
vi
vi:10
wb:0
5l
2g:0
sh:0
tm:10
2v:01
c3
c3:01
1o
1o:10
q6
tb
tb:10
1q:012
21:021
1q:21,0 1q:021
1q:021
1q:01
36:2+01
1q:01
1n:01
1q:01
1h:01
1q:012
ao:01
u0:0
wv
wv:01
7u
7u:01
1g
1g:01
1g:1,0 1g:01
1g
1g:01
r9
r9:01
oq:10
oo:2+10
op:210
op:210
oo:10 op:10
oo:120
gt:01
op:10
oo:10
oq:10
xp:0
wu:10
xp:10
xo:10
cj
bq
bq:01
vs:0
u6
u6:10
mc
mc:10
e9:102
nb:0
nb:0
mh:0
mh:*01
n3:0
n5:10
n3:01
n3:201
n3:10
di:01
n5:01
n6:0
2h
q6
vq:0
vk
vk:10
qn:0
az:01
s7
s7:0 s8:0 s9:0 sa:0
s7:0,1 s7:10
s8:0,1 s8:10
s8:10
s7:10
s7:10
xy
1t:01
4g
4g:01
xr:0 xy:0
xr:10
xw:120
xx:210
xs:10
xy:0,1 xy:10
xt:10
8z:1+0 xr:10
8z:21+0
xy:10
4t:1,0 4t:01
4y:01
4y:01,2 4y:201
4v:1,0 4v:01
4s:01
5y:2,10 5y:102
up:0
1m
3:10
1z:10 20:10 21:10 22:10
1m:10 1q:10
1f:10
23:10
1f:10
2m:10
10:120
9s:10
2b:10
28:10
1m:10
9u:10
23:*10
2b:10
2b:01
6
ad:0
sk:10
v6
cc:0
hx:1,0 hx:01
j4:1,0 j4:01
52:021
j1:1,0 j1:01
gb:01
2q:012
ov
cv:0
l8:102
cv:01
cv:10
cv:0,1 cv:10
r7:021
l8:01
jm:0 r9:0
r9:10
8a:10
uv:0
n5:0
o
o:01
o:012
ui
ui:01
br
br:120
3f:01
s5
sc:0
b2:0
69:0
b2:0
bq:0 br:0 bs:0 bt:0 bu:0
c4:*01
br:0,1 br:10
qo:012
k7:102
gp:10+2
uv:10
c3:01
ju:012
ir:01
is:2+01
uz:10
c1:01
is:2+01
j5:01
bx:01
by:021
bt:0,1 bt:10
go:10+2
bu:0,1 bu:10
k7:01 r7:01
k8:2+01
c4:*01
97:01
ju:012
ju:01
k8:2+01
c6:10
bs:0,1 bs:10
gn:10+2
gn:0+1
bv:01
it:01
bw:01
11:0
gr
bq:0
bq:*10
bq:0
bq:10
il:0
c3:0
ns:0
tn:0
dr:0
n:0
w:0
w7:0
1g
3:0
b3:0
b3:0
ls:0
rr:0
6s:0
w8
23:10
20:10
io:10
h9:01
cv:0
cz:0
64:0
nj:0
nj:0
3i:0
al:0
t2:0
52:0
dv:0
c2
c2:10
e:0
i:01
tl
tl:01
9z
9z:01
gy
0:0
ae:0
r4
r4:120
e:0
v7:021
ae:0321
y1
gj:1+20
y1:10
cz
cz:102
8k
87
87:10
ap:0
d8:0
su
ro:0
ro:10
8p:0
lc:01
lc:01
lc:01
st
st:10
1r:0
1r:01
1r:01
1q:01
88
88:10
g5:10
je:0
37
37:10
68
tt:0
ml:10
ml:2,10 ml:102
7a:0
ux
ux:01
ba:0
lr:2+01
9a:01
o9
i7
i7:1+0
4b:0 4t:0
ub:01
ub:01
oj:01
kp:01 kq:01
eq:10
m5:021
dp:10
8u:10
es:10
cx:01
jr
ay
ay:*10
6
6:0
u1
f1:10
kg:102
s3:10
gt:01
u4:10
eq:0
kv:0
f1:0
eq:0 es:0 f0:0
f0:10
f0:01
eq:10
aj:01
os:01
pj:0+1
er:10
m5:01
nv:01
f1:01
mu:01
rn:1,0 rn:01
ew:10
eq:10
f2:0
f2:10
v6
v6:*01
1o:1,0 1o:01
1r:01
1:01
h1:0
uo:0
i6:10
if:1+20
y2:10
uo
mt
mt:10
mt:0
th:0
sz:0
h
k:2103
k:102
j:102
h:01
h1:0
25:01
3:01
5i:0
5i:01
5i:0
5i:10
ek:0
ks:0
d8:0
9n:0
ei:0
vs:0
aa:0
c4
f7:0
jj:0
h2:01
jj:10
gx:0
v4
q4
l3
l3:10
xi:3201
fb:0
sr
3m:01
mp
mp:10
2g:0
ay
ay:10
a8
t1:0
e9:0
s2:0
n:0
n:0
vs:0
uj:0
82:01
nr:012
gv:01
gr:01
3n:01
7r:1,0 7r:01
pc
73:1,0 73:01
qr:201
qr:01+2
6u:1,0 6u:01
70:1,0 70:01
4j:1,0 4j:01
qp:102
81:1,0 81:01
fn:01
qp:102
qo:01
qp:201
qp:201
qo:201
gq:01
5r:2,10 5r:102
8r:1,0 8r:01
5w:01
v6
25:0
d8:0
d8:0
bh:0
82:0
82:*10
oy:10
c1:0
7p
86:10
7p:10
uj
ay
ie
ie:01
i6
wn:0
i6:0
ty:0
mq:1,0 mq:01
5p:01
ty:01
ay:0
t:0
al:0
r7:0
3b:0 3c:0 3d:0 3h:0 3e:0 3g:0
ar:12+0
v5:01
12:01 13:01
1b:201
3y:10
w9:01
5d:0+21
3n:10
5d:0+1
4a:10
v5:01
t4:01
hv:1+0
3n:01
1f:01
ay:01
w9:01
3n:01
se:01
4c:10
1f:01
1j:1,0 1j:01
w9:01
3m:10
t2:01
t:01
al:1,0 al:01
82:0
bf:10
81:10
my:10
82:*10
84:10
qt:120
8d:210
qu:120
vs:10
82:10
qs:10
qv:210
5r:210
my:10
io:10
io:01
ip:201
84
vd:0
w7
io:01
io:01
mj
mj:10
j2:0
34:0+1
3b:0
ui:0
uo:01
41:0
41:01
xm
xm:10
dk:0
dx:0
dx:01
cw:0
xq
8m
64
64:01
8y:01
tz:0
6x:0
cm:01
h8:01
wu:01
73:01
h5:01
fl:01
wu:01
fl:0
sr:0
23:0
nx:0
qr
qr:01
po
po:01
bq
tm
tn:0
6p
v5:10
6p:10
8y
8y:01
5p:0
nc:0
r0
ji
ji:10
e8:01
pb:0
7u:0
ac:0
7u:0
30:0
35:0+1
36:0+1
36:0+12
34:0+1
6y:0
t:1+02
u8:01
1i:01
t:01
35:1+0
so:0
u8:01
u8:0
lf:0
j6:01
2p:01
2q:01
az
2u:0
ja:0
9y
9y:*01
qe
4x
pp:0
ud
wj
hw:1+02 hw:021
wj:01
vt:0
cw:0
cw:0,1 cw:10
3s:0
qp
qp:10
bd:0
b1:0
ck:0
pa:0
nt:01
uf:0
9j
iw:102
w4:10
b9
b9:01
gc:01
3b
3b:01
i4:0
at:01
at:1+0
3h:0
3h:10
18:01
3h:10
44:0
16:01
31:0
89
89:10
ps:10
g3:0
eu:0
xc:0
xc:10
as:02+1
9a:01
ap:012
ap:01 aq:01
6g:0
1e:01
8n:01
8y:10
7s:1,0 7s:01
6v:01
64:01
6z:01
8y:01
1l:1,0 1l:01
6g:10
s:01
6g:01
le:021
w7
o
ig:0
2q
2q:10
io
io:10
es:01
5w:1,0 5w:01
5q:01
bf:0
ho:0
ih:0
di:01
du:01
cs:01
6f:0
b4:0
xn:0
xn:0
4e:0
2i:0
ll:2+01
pa:0
nt:0
vj:0
v5:10
q2:0
v5:0
v5:0
v5:1,0 v5:01
5z:0
9f:0
r9:0
n9:0
tq
d9:0
d2:0
f3:0 f4:0
f4:0,1 f4:10
ht:0
hx:0
ht:0+1
9s:0
ep:0
c7:0
cl:0
f6:0
f9:0
bf:0
9b:01
ld:01
vh:0
dy:0 dz:0 oz:0
dr:01
dy:120
dz:0,1 dz:10
mk:0+12
jo:0+12
c0:01
kl:01
e0:10
nj:1+02
mk:2,0+1 mk:0+12
mk:01
dx:10
kq:01
96:01
jo:012
jo:01
e0:10
dy:10
dz:210
kj:01
lb:01
ud:0
m9
m9:01
3a:01
vu:1,0 vu:01
36:01
v5:0
8i
2g:0
p1
el:0
kj
mk:10
kj:10
mk:0
mk:01
dr:0
56:0
l:01
wh:01
5k
5k:10
a3
2j:0
hb:0
3j:0
2g:0
y
y:01
2g:0
5k:0
5k:01
c9:0
7r:0
ax:1+0
t:01
t:0
t:01
ux:0
fg:0
fg:0,1 fg:10
kv:01
fh:10
ui:0
3k:0
l3:0
u3:0
dr
ko
ko:012
x4
x4:01
ou
ou:1+0
xg:0
xg:01
wd:0
7e:021
52:021
hw:1+0
kb:01
as:1+0
uu
42:0
42:01
wd:0
ie
vo:10
ok:10
10:0
rx:0
x8:0
x8:01
2:02+1
wy:01
nz:0+21
0:01
cd:01
ii:0
p6:0
p7:10
p7:10
8z
8z:01
ww:0
ww:01
2a:0
c5
c5:*01
38:0
pc:0
ne:0
vo
v6:0
8o:0
8o:210
k3:01
ld:01
vk
ce
pq:*01
bj:0
5:0
tw:01
tw:01
3a:10
w:01
0:01
6p:0
f:01
w:01
0:01
au
au:01
wn:0
qn:0
v7
v7:10
m6
1j
1j:01
j8:01
hw:01
hw:012
j8:01
o2:01
2k:0
p7:01
1u
xx
23
ed:01
l3:01
ak
k4:1+0
w1
b6:10
7z:0
px:02+31
7z:01
px:01+2
4f:0
ua
32:0
pl:0
71:0
q6:0
qb:10
qe:10
we:0
tb:021
we:10
kb:01
tb:01
we:10
t1:01
gf:1+0
ls
ls:01
q1:0
lk:0
2x:0
u6
b3:0
iw
iw:01
s:01
35
tm
tm:01
tm:0 we:0
v5:01
dd
dd
tq
7o:0
eh
eh:10
ko
ko:10
2h
2h:01
dx
iz:0
iz:01
qb
qb:120
qb:10
12:0 13:0
47:10
47:10
1a:10
1b:10
12:10
17:10
19:10
1c:10
1b:10
1e:10
wq
if:10
ec:0
eq:0
gs
gs:01
il:0
y:0
4c:0
7t
7t:01
6f:0
8z:01
1l:01
60:0
60:0
7v:0
7y:0
7v:0
88:0
7y:0
9g:0
nm:0
g9:0
kp:0
g9:0
ss:0
ol:0
lt:0
jf:0
dx:0
us
us:10
r2
vj:0
n3:0
n3:10
n3:10
n8:10
n7:10
n5:01
q0:0
qb:0
h5:01
iy:01
2e:0
tz:0
tz:0
a9:0
wq:0
wq:10
vk
t6
t6:012
ci:0
8g
ll:2+01
ll:2+01
ec:0
cm:0
u6:0
6o:0
w5
uv
fl
fl:01
fh:0
sr
sr:10
us
us:0
3y:0
pn
pn:10
8a:0
hh:0
ea:0
8a:0
ud:0
h8
dr
dr:10
n8:0
n8:0
6i:0
7d:0
pp:0
j8
j8:01
2g:0
1y:0
9z:0
we:0
pn
2o:0
q9:0
qb:10
qd:10
qe:10
31:0
g1:0
gu:0
do:0
d7:0
52:0
52:01
ec:0
s8:0
ax:0
t:0
9l:0
id:0
s7
s7:10
ic
ic:10
w3:102
87:0
2g:0
sh:0
qy
7i:0
nn:0
cm
es:0
3b
3b:10
2g:0
2g:0+1
2n:01
na:0
f
vb:0
r5:0
df:0
df:10
qb:01
di:01 di:10
df:0,1 df:10
qk:01
dh:01
n7:01
p7:01
p7:01
qb:01
b5
w6:0
ad:0
e1:0
m0:01
m8:012
og:0 oh:0
oh:10
oh:0,1 oh:10
oh:10
2d:0
2d:0,1 2d:10
2c:10
88:0
f:0 j:0
f:01
v:10
k:210 k:0+21
k:0+21
j:0,21 j:210 j:0+21
k:0+21
k:10
l:120
j:10
k:10
l:0+1
v:10
l:10
hc:0
hc:0
hc:0
bn
vk:0
8y:0
8y:10
8y:10
nb:120
d3:01
d5:201
w9
de:0
ek:0
ek:0
ks:01 ks:0+1
ks:0
em:0
ga:0
so:0
6w:0
nm:0+12
b3:0
cc
az
az:10
0:0
45:0
1o:012
t6:012
v6:10
t6:01
t:01
2:1+0 2:01
1o:0 1p:0
1o:10
1p:0,1 1p:10
35:10 35:1+0
8n:0
8n:10
9k:01
ni:01
ni:01
6p:0
92:01
ab:01
ws:1,0 ws:01
9o:01 9r:01
ao:10
bi:01
am:2,01 am:012
aw:1,0 aw:01
ab:01
ao:1,0 ao:01
1r:0
46:0
xb:01
1g:0+1
2:01
1o:0
1o:0
32:0
e3
e3:01
8v
8v:012
ux:0
uk
j2:0
oc:10
e3
e3:10 e3:01
5i:0
8n:0
ni:0
ni:0
up
32:0
31:0
vb:0
de:0
de:0+1
en:01
em:01
em:0
fz
qr:01
my
rs:01
pu:012
fs:0
eq
dm:10
do:102
v6:0
tw:0
6
ie
e6
e6:01
lp
lp:10
ml
ml:102
eu:0
v6:0
23:0
23:01
23:01
p4:*10
op:10
el
el:01
a9:0
tq
4d:0
ei:0
uz
uz:0+1
v0:20+1
5a:0
5a:01
ug:0
j2:0
lg:01
9h:01
ug:0
i:0
ff:0
94:01
ff:10
sl
q6:0
qd:10
2g:0
aw:0
2o:0
tt:0
6a:0
re:0
2p:0
32:0
2x
2x:10
xz:01
10
tz:01
uy:0
u8
b9:0
3e:0
3e:01
3e:0
3e:0
66:0
3z:0 4v:0
1a:01
1j:01
uc:0
v8:0
wi
ij:1+02
wi:01
up:0
sl
aa:0
aa:0
37:0
mh:01
aa:0
mh:0
mh:01
l5
l5:10
l5:102
l5:210
o6:10
xi:01
wf:0
kb:01
gg:1+0
we:0
g8:0
y1:0
gj:0+1
sl:0
75:0
65
65:01
ve:0
ue:01
37:0
37
xx:012
vf:0
q8
q8:10
bl:0
7y:0
ow:1+0
7y:01
8b:210
ot:1+0
7f:10
qc
s:0
24
24:01
fg:0
hl:0
om:0
1n
1n:10
gp:10
wr:0 ws:0
k1:102
jt:201
ez:10
8v
m3:0
m3:01
vk:0
m3:0
m7:0
m7:*01
tv:0
ir:0
is:10
cj:0
m6:0
ah
ah:01
2a:012
m8:10
d0:0 dm:0
lf:01
lf:0+21
ll:01
ll:0+21
mm:1,0+2 mm:0+21
qk:01
o5:01
o4:2+01
eh:01
d7:0
of:1+0
pn:0+1
pn:0+21
of:1+0
l5:1,0 l5:01
d7:10
cs:10
d9:0
8x:10
dp
dp:10
5q:01
4q
qq
hp
hp:01
41:0
kk
kk:201
kk:201
kk:10
c5:0
v7:0
e6:0
tl:0
2p:0
tl
kt:0
ec:0
iz:1,0 iz:01
mb:0
1s
1s:01
9o
6r:0
vw:01
v5
2g
2g:10
u6:0
f:0
td:0
9o:0 9p:0 9q:0 9r:0
i3:1+0
9t:10
9s:10 ht:1+0
ht:2+10 ht:21+0
ht:1+0
ht:1,+0 ht:1+0
ht:1+230
ht:1+20
ht:1+20
ht:1+20
29:12+0
9v:10
hb:01
9o:10
9o:0,12 9o:120
9q:0,1 9q:10
9u:10
25:10
q:2+0+1
q:12+0
p:1+0 p:01
ux:01
ia:1+0
9p:0,1 9p:10
ui:0
26:0 27:0
26:10
26:10
p:01
up:01
ul:0
jg:0
t0
t0:*01
d2:0
ll:0+12
o4:1+0
t3:01
du:10 du:01
kt:012
ox:0+1
8u:10
ct:20,1 ct:120
ox:10
8t:10
cs:10 ct:10
8t:10
0
0:01 1:01
1:0
nl:0
nl:01
st:01
ib:01
uz:0
v7:0 7r:0
v6:10
v7:10
xa:01
t:01
cx
cx:01
wt
wt:01
g3:0
ny
ny:01
1g:0
v5:1+0
5d:10
50:1,0 50:01
8y:01
5e:1,0 5e:01
mb:1,0 mb:01
5p:1,0 5p:01
36
35:1+0
m:0
60:0
60:0
37:0
r9:0
53:0
53:01
kj
20:0
vs:01
22:01
22:10
22:01
b6
2g:0
2z
gt:01
up:0
ej:0
ft:0
1o
pr:0
tg:0
b8:0
km:1,0+2 km:0+21
9c:2+01
mg:01
tr
tr:01
uz
i2:0
at:1+0
sv:0 sw:0 sx:0
is:10
2u
2u:01
td:01
ao:0
25:0
g1
1b
vs
uz:0
2i:0
v6
72:0 73:0 74:0
c1:01
o9:01
mj:01
iy:01
py:01
xf:01
73:10
nh:01
74:0,1 74:10
65
65:01
w2:0
ft:0
wv:0
wv:10
df:0
8u
8u:01
h5:0
h5:10
rs:0
vs
vs:10
w6
ch:0
o6
o6:10
qp
sd
sd:10
ak:01
w2
w2:01
ak:0
1a
3v:0
7f:0
37:0
c:0
e:0
25:0
7x:0
7x:01
ub
um
93
93:10
re:0
vs
2p
2p:10
j5:0
j8:10
r5:10
r5:102
j6:10
qq:10
j7:10
nf:01
r6:201
j8:10
r4:10
7q:0
re:01
re:201
vg:0
oe:0
j2:0
o6:0+1
o6:0+1
9h:0
nf:0
cj:0
8w:10
8w:10
8w:10
e4:0
50:0
s1:0
rz:0
s1:0
50:0 51:0 52:0 55:0 56:0
58:10
5b:10
57:10
5d:0+1
8x:01 50:10
50:10
wh:0
kc:01
gi:01 gi:1+0
y2
y2
y2:01
3d
12:01
1f:0
hx:0
hy:10
ht:01 hx:10
hx:10
ht:021
sz:01
hm:0
i9:0
9s:0
ht:0 hu:0
3n:0
sq:0
3n:0
fy:0
7z:0
af:0
ae:10
ex:2+10
af:10
fi:1,+0 fi:1+0
ai:10
ag:10
ex:1+0
af:10
xr:0+1
12:0
7j:0
37
7s:0 7t:0
xl:01
aa:01
aj
bx:0
bx:0,1 bx:10
c2:10
c2:10
c1:10
c1:10
6t:0 6u:0
7u:10
ll:2+01
6t:0,1 6t:10
6t:10
mf:01
jk:1+02
9e:2+01
nr:01
6v:10
o:0
g9
3d:0
1r:210
1r:01
1g:01
1r:10
35:10 35:1+0
1r:0
3d:0
12:0
1r:0
2o
2o:01
u7:0
v6:*10
j2:0
ud:10
31:0
10:0
hy
hy
o3:0
ns
ns:01
fv:0
s8:0
r4
r4:01
b9
q1:0
ry
s0:01
6l
ql:0
ql:10
qh
qh:01
2h
fz:10
ii:0 ik:0
88:10
ii:10
ii:10
ij:0+1 wi:01
il:10
e1:0
bg:0
qh:10
qh:01
sm:0
fa:0
kl:0 km:0
kk:10
hs:0
ti
qy
49:0
r8
r8:102
6z:0
h7:0
at:0
so:0
e0
b9:0
pk
pk:0
7r:0
xd:01
7e:0
no:01
tz
tz:01
q9:0
5x:0
4a
j2:0 j3:0 j4:0
o8:0+1 o8:10
od:01
o4:01
9h:01
9h:201
oc:10
o6:0+1 xi:01
o6:0+21 xi:201
oe:10
oc:0+1 oc:10
o6:10
ob:0+1 ob:10
j4:10
od:0+1 od:10
j3:10
5o
5o:10
xj:10
sd
v5
dc:0
jz:01
s0:0
lu:10
lv:10
in:10
lf:0
lf:10
lg:10
81
en:0
q6
e3
e3:10
tl:0
49:0
5m:0
k4:0
64:0
66:10
66:210
66:10
nj:01
nj:201
w0:10
3u:0 4m:0
al:01
52:0 53:0
52:0,1 52:10
x5:01
53:0,1 53:10
3g:0
4g:10
je
65
65:01
58:0
t7:01
s1:01
b9:0
3f
cv
1
1:10
7x:0
on:0
ud:0
j2:0
eh:0
5f:0
6z:0 70:0
6z:10
nd:2103
70:10
y4:1+0
xf:01
po:10
6z:0,1 6z:10
6z:10
xf:0
xf:01
v7:0
t:01
eg:0
mi:1,0 mi:01
1m:0
v5
v5:01
82
wy:002
2g:0
4c:0
h5
xk:0
64
64:*01
il:0
t:0
3u:0
o
o:01
bh:0
kn
r6:0
xb:0
v5
xb:0
7u:01
up:0
xm
na:0
ll:0
lo:10
t8:10
t4:10
ll:10
or:*10
ll:10
8u:10
on:0
v5
ha:0
2g:0
iy:0
iy:0
iy:1,0 iy:01
fj:0
2g:0
72:0
38:0
39
5b:0
40:0
3b
uc:01
2p
2g:0
8j
ch
57:0
4g:0
h1:0
mh:0 mi:0 mj:0 mk:0 ml:0 mm:0 mn:0 mo:0 mp:0 mq:0
mk:01
mi:10
ml:10
mj:10
mm:10
mo:01
mo:0,1 mo:10
na:10
mj:0,1 mj:10
mj:10
f7:0
vy:01
ak:1,0 ak:01
le
le:10
b
4j:0
p5
u5:0
p4:0
jv:*01
qj:0
3w:0
5v:01
s0:0
es:01
64
rg:0
ih:0
ec
ec:01
f5
f5:0
v7:0
ei:0
tb
48
48:0
48:01
82:0
82:012
pl:1+0
o6
o6:10
1m:0
in:01
vm:0
vw:0 vx:0 vy:0
vw:0,1 vw:10
vx:2+10
vx:0,1 vx:10
vx:10
jl:0
qm:0
vy
tw:0
dm:0 dn:0
dt:10
ko:102
dn:0,1 dn:10
ds:01
vz:01
dm:0,1 dm:10
ko:01
ko:01
e3:1,0 e3:01
dv:01
vz:01
qx:2+10
do:01
dp:01
ht:0 hu:0
hw:01
hw:0+1
hu:0,+1 hu:0+1
2v:0
2i:0
72:0
d0:01
7v:0 7w:0 81:0
7w:0,1 7w:10
8c:20,1 8c:120
vo:01
80:10
9g:01
81:10
86:01
89:10
88:01
87:01
nm:01
nn:201
8b:10 8c:10
8d:102
86:01
85:01
r9:0
m1
m1
a2
my:0
wo
wp:10
23:0
ux:0
fl:0 fm:0
fm:0,1 fm:10
95:01
k1:01
nw:01
rn:01
fn:10
rd:01
we:0
hc:0 vu:0
hc:01
hc:0,1 hc:10
vu:01
4g
od
vn:0
u7:0
2b
bm
sc:0
e0:0
2s:0
w7
28:01
28:01+2
28:201
29:01
wp:10
aq:01
b7:0
4s:0
jl
td:10
jl:10
tf:0
td:10
ig:10
tb:10
ll:10
tb:10
tb:120
te:10
eo:10
jl:10
vs
i6:10
ic
ic:01
g4:0
7i:0
5f:01
nn:01
1f
rv:0
xj
xj:10
cp:0
cp:0
dv:0
ux
ux:01
aw:0
m1:0
mp
vs:0
rp:0 rq:0
xe:0
w7
lp:0 lq:0
lq:10
lq:0,1 lq:10
jc:0
9j:01
8u:0
8v:01
dl:0
ds
ds:01
q4:0
6s:0
7c:0
2n:0
o5:0
xf:0
6e:0
vs
vs:10
4o:0
v1:10
xo:0
31:0
r5:0
xt:0
c5
af
gm
gm:10
e2:0
e1:10
3k:0
al:01
5t:0
eu:0
oj:0
et:1,0 et:01
6c:1,0 6c:01
cy:1,0 cy:01
cq:1,0 cq:01
5s:01
vk:01
oq:0
2h
wq:01
2p:1,0 2p:01
t:0
t:01
3r:0
v2:0
8l
88:0
hn:0
20:0
xb:0
xb:10
x7:0
qc:0
2a
jz:0
uz:0
4k:0
4k:0,1 4k:10
t4:01
ds:0
d1:10
ds:10
ud
1f:0
cz:0
cz:01
iw:0 ix:0 iy:0 iz:0 j1:0
9j:01
pi:1+0
pi:10+2
iy:10
q1:10
iz:10
iw:10
iw:10
j1:10
iw:10
ix:10
j0:10
2w:01
iy:10
tz:0
tz:01
e3
e3:01
bk:0
2q:0
j2:0
vz
d0:0
pm:0
tz
2p:0
uo:0
py:0
py:10
d8:0
e:0
gr
un:01
hj:0
t0:10
5q:012
oo:10 op:10
5w:01
cp:1,0 cp:01
5q:1,0 5q:01
80:0
1h:0
ux
6q
6q:0
8z:01
2g:0
20:0
ud
q6
g3:0
gs:0
kr:10
le:10 k6:0+1
k6:0+21 k6:210
le:210
ku:10
gu:10
gt:10
r7:10
r7:210
r8:10
re:10
st:10
l2:10
gu:10
hx
fg:0
uz:0
tb
6p:0
t:0
bd:0
2r:0
2r:1,0 2r:01
hg:0
s4:0
e8:0
86:0
82
7b
h6:0
c9
6k:0
2p:0
pm:0
c4
1f:0
6q:0
bs:0
bs:0
2z:0
cx
cx:01
67
hp:0
7f:0
w7:0
g3:0
hh:0
q6
si:0
12:0
jk
a3:0
f5:0
2w:0
8y:0
94:10
k3:01
9n:10
95:10
8y:10
8z:10
98:10
rk:10
9e:10
93:10
92:10
9m:10
93
ef:0
kr:01
eh:01
ga:0
kr:0
8y:0
es:0 et:0 ev:0
k2:01
k2:201
eu:10
re:01
xm:0
ed:0
y4:0
y4:10
vk:10+2
xz:0+1
vk:20+1
hi:0
7v:0
vu:0
32:0
qk:0
qk:10
jr
jr:0
k6:10
kn:10
l3:10
jt:2+10
ke:10
kj:10
jt:10
jy:10
k3:10
k3:10
l1:10
2u:0
fi:0 fj:0
fj:0,+21 fj:0+21
pp:0
rf:0
rb
x5:01
3e:0
xi:0
x1:2+10
x2:10
ww:10
x7:10
x7:10
x3:10
wm:10
wq:10
xd:10
x6:10
pm:0
6n:0
e3:0 e5:0 e6:0 e7:0 lj:0
ec:10
e6:10
ov:01
mv:01
e7:10
8v:10
8v:10
8v:10
eb:10
5r:01
2q:0
e9:0
6i
6v:0
fw:0
89:0
fn:0
ga:0
kq:0
ad:0
a7:0
31:0
dv:0
8w:10
dv:10
ku:0
ry:0
si:0
ue:0
ui:0
tf:0
up:0
14:0
gs:0
ja:0
g4:0
6
o:01
sr
dm:0
dv:0
dr:0
se:0
2x:0
p6:0
8q
8q:10
gn
vz
f8
fl:0 ft:0
fq:01
7q:0
5e
5e:0
5j:10
5g:10
gc:01
n8
f5:0
8t:0
2s:0
ck
1:0
9o:0
9o:01
jm:0
gs:0
ig:0
s:0
wv:0
wv:10
vl:0
e0
tr
tr:10
w5:01
rd:01
26:0
28:10
c5:0
6t:0
2n:0
dh
4c
n7:0
n4:0
ba:0
h4
h4:10
or
tx:0
2v:0
2p:0
n4
7n
u4
u4:0
lv
ib:01
ib:0
br:102
gy:0
ht
a2
qq
a2
cx:0
cx:01
dm
n7
9o
c9
nv
vs:0
v9:0
au:0
9l:0
lh:10
sd:10
cr:1,0 cr:01
eh
2a:0
1q:01
ko
tw:0
uz:0
4h
87
87
3a
3b
2h:0
vl
1j:0 1l:0
1l:10
1k:10
1l:10
1k:0+1
2o:0
w5
uq:0
66
j7
1m:0 1o:0
36:10 36:1+0
1:01
rm:01
v7:0
go
f7:0
tt:0
nt:0
tx:0
hg:0
xc:0
nc:0 nd:0 ne:0
nd:10
nz:120
nc:10
o0:10
a7
g2:0
g2:01
a7
32
n7:0
9u
av:01
vs
j2:0 ok:0
j3:10
el:0
lr:0
c2
c2:01
ds
77:0
1:01
2s:01
j9:0
kj
kj:10
e1:0
u8:0
g1
1s:0
ma
br:0
br:0
6c:0 6d:0 6e:0
6d:10
6d:0
31:0
wc:0
nj
sh:0
tb:10
tb:10
sh:10
23
tb
a6
aa:0
6v
ew:1+02
0:01
1o:0
1q:01
38:0
14
2t:10
6m:0
1:0
1g:0 1h:0 7h:0
p2
fx:0
a6
wz:0
vn
up:0
v8:0
v5:0
cx:0 cy:0
cx:10
ey:10
cp:10
5p:01
hx
2g:0
wc:0
p6:0
p9:10
5s:10
tb
0:01
0
0:*01
bd:0
qs
o3:0
sm:0
gt:0
2i:0
p1:0
gp
lt
vp:10
3i:0
t2:01
al:01
e1
ux
sp:0
bo
cx:0
pb
2o:0
uc:0
s6
5d:0
po
jk:0
ga:0
l3:0 l4:0 l5:0
l2:10
l4:10
l3
l3:0
ee:0
jm
qs
wa:0 wb:0
r:1+0
wa:10
i6
4o:0
r9
1f
tv:0
5g
br
j8
nc:0
pc
fq:0
re:0
re:10
wv
wc:0
7f:0
d7
v5:0 v6:0 v8:0
w:01
6a:0
ez:1+0
wc:0
s2
st
fc:0
wj:0
qy
5u
wy:0
9i:0
9i:0
v7
v7:10
rl:0 rm:0 rn:0
p7
p9:10
j2:0
5o:0
rt:0
x2:0
qa
3e:0
v5:0
1r:0
xl
0:01
mb:0
xl:0
ig:0
qg
sd
t1:10
lq:10
x7:0
x7:0
mt
86
86:01
vk:0
o:0
r:10
p:10
o:10
s4:0
s4:10
ue:*10
em:0
s0:0
8s:0
7p
7p:10
ck
dp
62:0
2g:0
31:0
r1
2o:0
2o
ca
hk:10
xx
ew:0
v7
t0:0
qa
fa:0
ud
o
tj:0
ou
gb:0 gc:0
gb:0,1 gb:10
gc:0,1 gc:10
fz:0
in
ki:0
kk:10
uw:0
vc:0
8q:0 8r:0
5u:0
5u:0
9e:0
xi:0
xi:0
nd:0
5u:0 5w:0 5x:0 5y:0
1x:0
34:10 34:1+0
1x:01
mo
up:0
sr:0
oj:0
h2:0
h2:01
h4:0
v5
w3:0
5d
3h:0
ux
ph
wj:0
w5
bn
tk:0
hk:0
1b
12:0
fb:0
ux:0
r0
hj:0
ew:0 ex:0
la:01
cp:0 cq:0 cr:0
l8:01
vi
y7:0
7g:0
s5
oq
aw:0
vu:0
st:0
uo:0
lt
tw:0
ur:0
xo:0
j5:0
io
22
j1
io
1e
w2
sd
an:1,0 an:01
te:0
on:0
dj:0
ld:01
av:01
y1:0
5p:0 5q:0 5r:0
ld:01
si
dk:0
j6:0
2v:0
sh
u6
u6:01
tq:0
l1
1f:0
p8
xr:0
q6:0
nb
xz:0 y0:0
ae
3
3:01
2y:0
g0:0
gu:0
9p:0
0:0
tm:0
ud
im:0
im:0
ue
ue:01
7q:0
9m
vk:0
55:0
w0
0:0
0:0
6r:0
43:0
gs:0
85:0
i9:0
id:0
2p:0
2t:0
3h:0
eb
2j:0
fz:0
2q:0
eb:0
eb:0
2j:0
2j:0
lm
gm
b5:0
v6:0
hk
g5:0
ue
wp:0
wt
a3
a3
tr
u6
2x:0
2q:1,0 2q:01
a1
f6:0
h2:01
m2:0
e9:0
e9:01
sc:0
2p:0 2q:0 2r:0
cd:0
uo:0
3a:0
r9:0
x6:0
vs:0
h2:0
ts
uo
e3:0
ga:0
ga:0
e9:0
9n:0
kr:0
qr:0
rb:0
2b:0
8b:0
25:0
y2
2a:0
ak:0 al:0 am:0 an:0 ao:0
bw
2b:0
jl:0
uo:0
8e:0
n5:0
s7
s7:00
s2:0
m3:0
oe
75:0
hp:0
6t:0
lp:0
6t:0`;
